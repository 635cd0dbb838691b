import {
  countsAroundReturn,
  defaultReturnedAt,
  settleReceivedAt,
  toIso,
  type Delivery,
  type DoubtfulCount,
  type ReturnInput,
  type StockItem,
} from '@coffee/domain';
import {useRef} from 'react';
import {useFormat} from '../../../components';
import {useShop} from '../../../store';
import {choose} from '../../../utils/dialog';
import {namesOf, useCountsAround} from '../../stock';

export interface Departure {
  ready: boolean;
  /** When the goods left, asking where a count leaves that in doubt. Null if the owner backs out. */
  settle: (input: ReturnInput) => Promise<number | null>;
}

export function useDeparture(
  date: string,
  delivery: Delivery,
  items: ReadonlyMap<string, StockItem>,
): Departure {
  const format = useFormat();
  const {now} = useShop();
  const counts = useCountsAround(date);
  // A retry keeps the first time, so that it is the same request.
  const savedAt = useRef<number>(undefined);

  function ask(count: DoubtfulCount): Promise<boolean | undefined> {
    const [shortage] = count.surpluses;
    const item = items.get(shortage?.itemId ?? '');
    const counted = namesOf(count.itemIds.flatMap(id => items.get(id) ?? []));
    const found =
      shortage && item
        ? ` That count found ${format.quantity(shortage.difference, item.unit)} less ${item.name} than expected.`
        : '';
    return choose({
      title: 'Were these goods in your count?',
      message: `You counted ${counted} (${format.dayTime(toIso(count.first))}).${found} If they were left out of it, they are not taken out a second time.`,
      choices: [
        {label: 'No, they were left out', value: true},
        {label: 'Yes, they went back after', value: false},
      ],
    });
  }

  return {
    ready: counts.ready,
    async settle(input) {
      const {timeZone} = format;
      savedAt.current ??= now();
      const assumed = defaultReturnedAt(
        input,
        delivery,
        savedAt.current,
        timeZone,
      );
      if (input.reason !== 'sent_back') return assumed;
      await counts.check();
      const receivedAt = Date.parse(delivery.receivedAt);
      return settleReceivedAt(
        assumed,
        countsAroundReturn(input, receivedAt, counts.lines, now(), timeZone),
        ask,
      );
    },
  };
}
