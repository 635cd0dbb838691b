export {};

declare global {
  interface StackRoutes {
    Settings: undefined;
  }
}
