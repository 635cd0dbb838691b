import {
  defaultReceivedAt,
  doubtfulCounts,
  localDate,
  newlyDoubtful,
  settleReceivedAt,
  toIso,
  type Delivery,
  type DeliveryInput,
  type DoubtfulCount,
} from '@coffee/domain';
import {useState} from 'react';
import {useFormat} from '../../../components';
import {useShop} from '../../../store';
import {choose} from '../../../utils/dialog';
import {namesOf, useCountsAround} from '../../stock';
import type {Known} from './values';

export interface Arrival {
  /** False until the recent counts are known. */
  ready: boolean;
  /** What the owner said when the delivery was saved, and a way to say otherwise. */
  answered?: {message: string; change: () => Promise<void>};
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
  const {timeZone} = format;
  const counts = useCountsAround(date);
  const [changedAt, setChangedAt] = useState<number>();

  function registered(): number {
    const createdAt = saved ? Date.parse(saved.createdAt) : now();
    return date > localDate(createdAt, timeZone) ? now() : createdAt;
  }

  // While its date stays, a delivery keeps its time and the answers behind it.
  const kept = saved?.date === date ? saved : undefined;
  const keptAt = kept && (changedAt ?? Date.parse(kept.receivedAt));
  const asked = kept
    ? doubtfulCounts(kept, counts.lines, registered(), timeZone)
    : [];
  const [latest] = asked;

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
    ready: counts.ready,
    answered:
      latest && keptAt !== undefined
        ? {
            message: `These goods came ${keptAt > latest.last ? 'after' : 'before'} the ${latest.settler === 'count' ? 'count' : 'opening stock'} (${format.dayTime(toIso(latest.first))}).`,
            change: async () =>
              setChangedAt(
                (await settleReceivedAt(keptAt, asked, ask)) ?? keptAt,
              ),
          }
        : undefined,
    async settle(input) {
      await counts.check();
      const registeredAt = registered();
      const assumed =
        keptAt ?? defaultReceivedAt(input.date, registeredAt, timeZone);
      const doubtful = doubtfulCounts(
        input,
        counts.lines,
        registeredAt,
        timeZone,
      );
      const at = await settleReceivedAt(
        assumed,
        newlyDoubtful(doubtful, asked),
        ask,
      );
      return at === null ? null : {at, isDefault: !saved && at === assumed};
    },
  };
}
