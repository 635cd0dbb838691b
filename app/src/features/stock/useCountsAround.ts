import {
  addDays,
  openingsAsCounts,
  RECENT_COUNT_DAYS,
  type RecentCount,
} from '@coffee/domain';
import {useAll, useOnline, useRead, useShop} from '../../store';

export interface CountsAround {
  /** False until they are known. */
  ready: boolean;
  lines: RecentCount[];
  /** Throws if the server is there and has not given them. */
  check: () => Promise<void>;
}

/** The counted lines and opening stock that something dated `date` may fall on either side of. */
export function useCountsAround(date: string): CountsAround {
  const {today} = useShop();
  const items = useAll('listStockItems').data ?? [];
  const online = useOnline();
  const isRecent = date > addDays(today, -RECENT_COUNT_DAYS);
  const counts = useRead('getRecentCounts', isRecent ? {} : {date});
  return {
    ready: !counts.isPending,
    lines: [...(counts.data?.lines ?? []), ...openingsAsCounts(items)],
    async check() {
      if (counts.data || !counts.error || !online) return;
      await counts.refetch();
      throw counts.error;
    },
  };
}
