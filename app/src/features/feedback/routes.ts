export {};

declare global {
  interface StackRoutes {
    FeedbackList:
      {negative?: boolean; unreviewed?: boolean; staffId?: string} | undefined;
    FeedbackDetail: {id: string};
  }
}
