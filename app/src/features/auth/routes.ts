export {};

declare global {
  interface StackRoutes {
    SignIn: undefined;
    NewPassword: undefined;
  }
}
