export {};

declare global {
  interface StackRoutes {
    Count: {search?: string} | undefined;
    Counts: undefined;
    CountDetail: {id: string};
    StorageAreas: undefined;
    StorageAreaForm: {id: string} | undefined;
  }
}
