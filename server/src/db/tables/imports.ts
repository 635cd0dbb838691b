export interface StockImportRow {
  shop: number;
  id: string;
  fileName: string | null;
  createdAt: number;
  /** Above that of every move that the import made. */
  seq: number;
  itemCount: number;
  undoneAt: number | null;
}

/** An item that an import added, with the balance and cost that it came with. */
export interface ImportedItemRow {
  shop: number;
  importId: string;
  itemId: string;
  balance: number;
  avgCost: string;
}

export interface ImportTables {
  stockImports: StockImportRow;
  importedItems: ImportedItemRow;
}
