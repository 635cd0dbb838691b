export {};

declare global {
  interface StackRoutes {
    Alerts: undefined;
  }
}
