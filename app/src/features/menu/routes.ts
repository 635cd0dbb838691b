export {};

declare global {
  interface TabRoutes {
    Menu: undefined;
  }
  interface StackRoutes {
    ProductEditor: {id?: string; categoryId?: string} | undefined;
  }
}
