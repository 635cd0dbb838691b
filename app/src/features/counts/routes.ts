export {};

declare global {
  interface StackRoutes {
    Count: undefined;
    CountDetail: {id: string};
  }
}
