export {};

declare global {
  interface TabRoutes {
    Staff: undefined;
  }
  interface StackRoutes {
    ShiftDetail: {id: string};
  }
}
