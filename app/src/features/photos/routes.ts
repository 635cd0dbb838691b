export {};

declare global {
  interface StackRoutes {
    PhotoViewer: {photoUrl: string; title: string};
  }
}
