import type {MenuGap} from '@coffee/domain';

declare global {
  interface TabRoutes {
    Menu: undefined;
  }
  interface StackRoutes {
    ProductEditor:
      {id?: string; categoryId?: string; copyOf?: string} | undefined;
    OptionEditor: {id?: string} | undefined;
    /** `to` is its present match, if it has one. */
    MatchName: MenuGap & {to?: string | null};
    Matches: undefined;
  }
}
