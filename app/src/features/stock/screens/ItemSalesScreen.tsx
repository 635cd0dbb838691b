import type {StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListPage, useFormat} from '../../../components';
import {usePaged} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {MovementRow} from '../components/MovementRow';
import {WithItem} from '../components/WithItem';
import {useItemActions} from '../useItemActions';

function ItemSales({
  item,
  date,
}: {
  item: StockItem;
  date: string;
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const actions = useItemActions(item);
  const query = usePaged('listMovements', {
    itemId: item.id,
    kind: 'sale_writeoff',
    from: date,
    to: date,
  });
  return (
    <ListPage
      title={`${item.name} sold`}
      query={query}
      items={query.data}
      sectionOf={() => format.day(date)}
      renderItem={movement => (
        <MovementRow hasSource {...{movement, item, actions}} />
      )}
      empty={{
        icon: 'local-cafe',
        title: 'No sale used it on this day',
        action: {label: 'Back to the item', onPress: navigation.goBack},
      }}
    />
  );
}

/** The single sales behind one day's row in an item's history. */
export function ItemSalesScreen(): ReactElement {
  const {id, date} = useParams<'ItemSales'>();
  return <WithItem id={id}>{item => <ItemSales {...{item, date}} />}</WithItem>;
}
