export {};

declare global {
  interface StackRoutes {
    Settings: undefined;
    ServiceKeys: undefined;
    DeleteAccount: undefined;
  }
}
