export {};

declare global {
  interface StackRoutes {
    ImportStock: undefined;
    Export: {from: string; to: string} | undefined;
  }
}
