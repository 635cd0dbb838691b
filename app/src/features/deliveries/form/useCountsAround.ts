import {
  addDays,
  openingsAsCounts,
  RECENT_COUNT_DAYS,
  type RecentCount,
  type StockItem,
} from '@coffee/domain';
import {useOnline, useRead, useShop} from '../../../store';

export interface CountsAround {
  /** False until they are known. */
  ready: boolean;
  lines: RecentCount[];
  /** Throws if the server is there and has not given them. */
  check: () => Promise<void>;
}

/** The counted lines and opening stock that something dated `date` may fall on either side of. */
export function useCountsAround(
  date: string,
  items: ReadonlyMap<string, StockItem>,
): CountsAround {
  const {today} = useShop();
  const online = useOnline();
  const isRecent = date > addDays(today, -RECENT_COUNT_DAYS);
  const counts = useRead('getRecentCounts', isRecent ? {} : {date});
  return {
    ready: !counts.isPending,
    lines: [
      ...(counts.data?.lines ?? []),
      ...openingsAsCounts([...items.values()]),
    ],
    async check() {
      if (counts.data || !counts.error || !online) return;
      await counts.refetch();
      throw counts.error;
    },
  };
}
