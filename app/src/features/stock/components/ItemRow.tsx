import type {StockItem} from '@coffee/domain';
import {memo, type ReactElement} from 'react';
import {ListRow, useFormat} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {balanceTone, ItemChips} from './ItemChips';

export const ItemRow = memo(function ItemRow({
  item,
  note,
}: {
  item: Marked<StockItem>;
  /** Goes under the balance, in place of its value. */
  note?: string;
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {id, name, unit, balance, minLevel, value} = item;
  return (
    <ListRow
      title={name}
      subtitle={
        minLevel > 0 ? `Min. ${format.quantity(minLevel, unit)}` : 'No minimum'
      }
      value={format.quantity(balance, unit)}
      valueTone={balanceTone(item)}
      valueNote={
        note ?? `${item.estimated ? 'about ' : ''}${format.money(value)}`
      }
      onPress={() => navigation.navigate('ItemDetail', {id})}>
      <ItemChips item={item} />
    </ListRow>
  );
});
