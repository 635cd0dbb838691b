export {};

declare global {
  interface StackRoutes {
    WaitingEdits: undefined;
  }
}
