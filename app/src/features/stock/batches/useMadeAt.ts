import {
  doubtfulCounts,
  settleReceivedAt,
  toIso,
  type Batch,
  type StockItem,
} from '@coffee/domain';
import {useFormat} from '../../../components';
import {choose} from '../../../utils/dialog';
import {useCountsAround} from '../useCountsAround';
import {useFirstTry} from '../useFirstTry';

/**
 * Times a batch: now, unless a recent count found about that much extra and the owner says that it
 * was this batch. Booked after that count, it would be added twice. Null if the owner backs out.
 */
export function useMadeAt(
  item: StockItem,
): (qty: number, used: Batch['lines']) => Promise<number | null> {
  const {timeZone, today: date, dayTime, quantity} = useFormat();
  const firstTry = useFirstTry();
  const counts = useCountsAround(date);
  return async (qty, used) => {
    await counts.check();
    const now = firstTry();
    const lines = [
      {itemId: item.id, qty},
      ...used.map(line => ({...line, qty: -line.qty})),
    ];
    return settleReceivedAt(
      now,
      doubtfulCounts({date, lines}, counts.lines, now, timeZone).filter(
        ({surpluses}) => surpluses.length > 0,
      ),
      ({first, surpluses}) =>
        choose({
          title: 'Was this batch already made when you counted?',
          message: `Your count (${dayTime(toIso(first))}) found ${quantity(surpluses[0]?.difference ?? 0, item.unit)} more ${item.name} than expected. If that was this batch, it is not added a second time.`,
          choices: [
            {label: 'Yes, it was counted', value: true},
            {label: 'No, it was made after', value: false},
          ],
        }),
    );
  };
}
