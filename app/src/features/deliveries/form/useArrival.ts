import {
  addDays,
  defaultReceivedAt,
  doubtfulCounts,
  localDate,
  openingsAsCounts,
  RECENT_COUNT_DAYS,
  settleReceivedAt,
  toIso,
  type Delivery,
  type DeliveryInput,
  type DoubtfulCount,
} from '@coffee/domain';
import {useFormat} from '../../../components';
import {useOnline, useRead, useShop} from '../../../store';
import {choose} from '../../../utils/dialog';
import {namesOf} from '../../stock';
import type {Known} from './values';

export interface Arrival {
  /** False until the recent counts are known. */
  ready: boolean;
  /** When the goods came, asking where a count leaves that in doubt. Null if the owner backs out. */
  settle: (
    input: DeliveryInput,
  ) => Promise<{at: number; isDefault: boolean} | null>;
}

export function useArrival(
  date: string,
  {items}: Known,
  saved: Delivery | undefined,
): Arrival {
  const format = useFormat();
  const {now} = useShop();
  const online = useOnline();
  const {timeZone, today} = format;
  const isRecent = date > addDays(today, -RECENT_COUNT_DAYS);
  const counts = useRead('getRecentCounts', isRecent ? {} : {date});

  function ask(count: DoubtfulCount): Promise<boolean | undefined> {
    const [surplus] = count.surpluses;
    const item = items.get(surplus?.itemId ?? '');
    const counted = namesOf(count.itemIds.flatMap(id => items.get(id) ?? []));
    const found =
      surplus && item
        ? ` That count found ${format.quantity(surplus.difference, item.unit)} more ${item.name} than expected.`
        : '';
    const isOpening = count.settler === 'opening';
    return choose({
      title: 'Were these goods already on the shelf?',
      message: `You ${isOpening ? 'entered the opening stock of' : 'counted'} ${counted} (${format.dayTime(toIso(count.first))}).${found} If this delivery was in that ${isOpening ? 'figure' : 'count'}, it is not added a second time.`,
      choices: [
        {label: 'Yes, they were counted', value: true},
        {label: 'No, they came after', value: false},
      ],
    });
  }

  return {
    ready: !counts.isPending,
    async settle(input) {
      if (!counts.data && counts.error && online) {
        await counts.refetch();
        throw counts.error;
      }
      const createdAt = saved ? Date.parse(saved.createdAt) : now();
      const registeredAt =
        input.date > localDate(createdAt, timeZone) ? now() : createdAt;
      const assumed =
        saved?.date === input.date
          ? Date.parse(saved.receivedAt)
          : defaultReceivedAt(input.date, registeredAt, timeZone);
      const lines = [
        ...(counts.data?.lines ?? []),
        ...openingsAsCounts([...items.values()]),
      ];
      const at = await settleReceivedAt(
        assumed,
        doubtfulCounts(input, lines, registeredAt, timeZone),
        ask,
      );
      return at === null ? null : {at, isDefault: !saved && at === assumed};
    },
  };
}
