import {RUNNING_OUT_DAYS, type Cover, type StockItem} from '@coffee/domain';
import {memo, type ReactElement} from 'react';
import {ListRow, Row, Text, useFormat} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {daysLeftText} from '../wording';
import {balanceTone, ItemChips} from './ItemChips';

export const ItemRow = memo(function ItemRow({
  item,
  daysLeft = null,
  onOrder,
}: Partial<Cover> & {
  item: Marked<StockItem>;
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, name, unit, balance, minLevel, archived} = item;
  const days = archived ? null : daysLeft;
  const isRunningOut = balance >= 0 && days !== null && days < RUNNING_OUT_DAYS;
  // In packs only where the minimum is whole packs, so that the two can be compared.
  const inPacks =
    !item.minMeasure && item.packs.includes(format.measureFor(minLevel, item));
  const of = inPacks ? item : unit;
  return (
    <ListRow
      title={name}
      value={format.quantity(balance, of, minLevel)}
      valueTone={isRunningOut ? 'warning' : balanceTone(item)}
      valueNote={days === null ? undefined : daysLeftText(balance, days)}
      onPress={() => navigation.navigate('ItemDetail', {id})}>
      <Row wrap gap="xs">
        <ItemChips item={item} />
        <Text variant="label" tone="muted">
          {minLevel > 0
            ? `Min. ${format.exactQuantity(minLevel, of, item.minMeasure)}`
            : 'No minimum'}
          {!!onOrder && ' · on order'}
        </Text>
      </Row>
    </ListRow>
  );
});
