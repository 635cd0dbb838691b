export {};

declare global {
  interface StackRoutes {
    Count: undefined;
    Counts: undefined;
    CountDetail: {id: string};
  }
}
