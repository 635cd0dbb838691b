export {};

declare global {
  interface StackRoutes {
    Count: {search?: string} | undefined;
    Counts: undefined;
    CountDetail: {id: string};
  }
}
