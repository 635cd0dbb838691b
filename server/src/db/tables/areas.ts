export interface StorageAreaRow {
  shop: number;
  id: string;
  name: string;
  sortKey: string;
  serving: number;
  itemIds: string;
  version: number;
}

export interface AreaTables {
  storageAreas: StorageAreaRow;
}
