import type {Period} from '@coffee/domain';

declare global {
  interface TabRoutes {
    Staff: {view: 'team' | 'drinks' | 'shifts'} | undefined;
  }
  interface StackRoutes {
    ShiftDetail: {id: string};
    BaristaShifts: {staffId: string};
    BaristaDetail: {id: string; period?: Period};
    DrinkDetail: {productId: string; period: Period};
    TeamComparison: {period: Period};
  }
}
