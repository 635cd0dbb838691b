export {};

declare global {
  interface StackRoutes {
    ImportStock: undefined;
    Export: undefined;
  }
}
