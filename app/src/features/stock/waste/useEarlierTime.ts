import {
  doubtfulCounts,
  instantsOf,
  settleReceivedAt,
  toIso,
  type StockItem,
} from '@coffee/domain';
import {useFormat} from '../../../components';
import {useShop} from '../../../store';
import {choose} from '../../../utils/dialog';
import {useCountsAround} from '../useCountsAround';
import {namesOf} from '../wording';

interface EarlierTime {
  /** False until the counts of that date are known. */
  ready: boolean;
  /** Null if the owner backs out. */
  settle: (items: readonly StockItem[]) => Promise<number | null>;
}

/**
 * Times the waste of an earlier date: at its end, unless a count of that date already found
 * the goods gone. Booked after such a count, they would leave stock twice.
 */
export function useEarlierTime(date: string): EarlierTime {
  const {timeZone, dayTime} = useFormat();
  const {now} = useShop();
  const counts = useCountsAround(date);
  return {
    ready: counts.ready,
    async settle(items) {
      await counts.check();
      // What leaves stock explains no surplus, so only the counts of that date are in doubt.
      const lines = items.map(({id}) => ({itemId: id, qty: -1}));
      return settleReceivedAt(
        instantsOf({from: date, to: date}, timeZone).end - 1,
        doubtfulCounts({date, lines}, counts.lines, now(), timeZone),
        ({itemIds, first}) =>
          choose({
            title: 'Was this already thrown away when you counted?',
            message: `You counted ${namesOf(items.filter(({id}) => itemIds.includes(id)))} (${dayTime(toIso(first))}). If it was gone by then, it is not taken off a second time.`,
            choices: [
              {label: 'Yes, it was gone', value: true},
              {label: 'No, it went after', value: false},
            ],
          }),
      );
    },
  };
}
