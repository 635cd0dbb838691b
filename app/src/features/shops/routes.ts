export {};

declare global {
  interface StackRoutes {
    ShopPicker: undefined;
    CreateShop: undefined;
    ShopDetails: undefined;
  }
}
