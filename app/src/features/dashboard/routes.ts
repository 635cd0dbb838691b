export {};

declare global {
  interface TabRoutes {
    Dashboard: undefined;
  }
}
