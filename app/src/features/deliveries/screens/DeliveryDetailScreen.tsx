import type {Delivery, DeliveryLine, StockItem} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Card,
  KeyValue,
  ListRow,
  LoadState,
  Notice,
  Page,
  RowGroup,
  SectionHeading,
  Text,
  useFormat,
  WaitingChip,
} from '../../../components';
import {useAll, useRead, type Marked} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {PhotoCard} from '../../photos';
import {DeliveryActions} from '../components/DeliveryActions';
import {quotedMeasure} from '../form/lines';
import {expenseChange} from '../wording';

function LineRow({
  line: {itemId, qty, pack, unitCost, total},
  item,
}: {
  line: DeliveryLine;
  item: StockItem | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const isPack = pack && pack.qty !== 1 && !['kg', 'L'].includes(pack.name);
  const packs = isPack
    ? `${format.number(qty / pack.qty, {maximumFractionDigits: 3})} × ${pack.name} · `
    : '';
  return (
    <ListRow
      title={item?.name ?? 'Item'}
      subtitle={item && packs + format.quantity(qty, item.unit)}
      value={format.money(total)}
      valueNote={item && format.unitCost(unitCost, quotedMeasure(pack, item))}
      onPress={() => navigation.navigate('ItemDetail', {id: itemId})}
    />
  );
}

function Details({delivery}: {delivery: Marked<Delivery>}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const items = useAll('listStockItems').data ?? [];
  const {expense, otherCharges, photoUrl, total} = delivery;
  return (
    <>
      <Card>
        <Text bold role="heading" aria-level={2}>
          {delivery.supplier}
        </Text>
        <Text variant="figure">{format.money(total)}</Text>
        {delivery.waiting && <WaitingChip />}
        <KeyValue label="Date" value={format.day(delivery.date)} />
        <KeyValue
          label="Registered"
          value={format.dayTime(delivery.createdAt)}
        />
        {format.dateOf(delivery.receivedAt) !== delivery.date && (
          <KeyValue
            label="On the shelf"
            value={format.dayTime(delivery.receivedAt)}
          />
        )}
      </Card>
      <DeliveryActions delivery={delivery} items={items} />
      <SectionHeading title="Items" />
      <RowGroup>
        {delivery.lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            item={items.find(item => item.id === line.itemId)}
          />
        ))}
        {otherCharges !== 0 && (
          <ListRow title="Other charges" value={format.money(otherCharges)} />
        )}
      </RowGroup>
      {delivery.expenseChanged && (
        <Notice
          tone="warning"
          message={`${expenseChange(delivery, format)} Stock is not affected.`}
        />
      )}
      {expense && (
        <RowGroup>
          <ListRow
            icon="receipt-long"
            title="Expense"
            subtitle={`${format.money(expense.amount)} · ${format.day(expense.date)}`}
            onPress={() =>
              navigation.navigate('TransactionDetail', {id: expense.id})
            }
          />
        </RowGroup>
      )}
      {photoUrl && <PhotoCard label="Invoice photo" photoUrl={photoUrl} />}
    </>
  );
}

export function DeliveryDetailScreen(): ReactElement {
  const {id} = useParams<'DeliveryDetail'>();
  const query = useRead('getDelivery', {id});
  // A deletion hides the record at once, and its answer still has to be shown here.
  const [last, setLast] = useState(query.data);
  if (query.data && query.data !== last) setLast(query.data);
  const data = query.data ?? (query.error ? undefined : last);
  return (
    <Page title="Delivery" onRefresh={query.refetch}>
      <LoadState query={{...query, data}}>
        {delivery => <Details delivery={delivery} />}
      </LoadState>
    </Page>
  );
}
