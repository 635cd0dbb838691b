import {
  creditedOn,
  sameMeasure,
  type Delivery,
  type DeliveryLine,
  type StockItem,
} from '@coffee/domain';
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
import {TillRow} from '../../finance';
import {PhotoCard} from '../../photos';
import {DeliveryActions} from '../components/DeliveryActions';
import {InvoiceRow} from '../components/InvoiceRow';
import {Returns} from '../components/Returns';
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
  const typed = pack && format.quantityIn(qty, pack);
  const isPlain =
    item &&
    pack &&
    format.measures(item.unit).some(one => sameMeasure(one, pack));
  const plain = item && !isPlain && format.exactQuantity(qty, item.unit);
  return (
    <ListRow
      title={item?.name ?? 'Item'}
      subtitle={[typed, plain].filter(Boolean).join(' · ')}
      value={format.money(total)}
      valueNote={
        item && format.unitCost(unitCost, quotedMeasure(pack, item, format))
      }
      onPress={() => navigation.navigate('ItemDetail', {id: itemId})}
    />
  );
}

function Details({delivery}: {delivery: Marked<Delivery>}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const items = useAll('listStockItems').data ?? [];
  const {expense, otherCharges, photoUrl, shiftId, tax, total} = delivery;
  const credited = creditedOn(delivery);
  return (
    <>
      <Card>
        <Text bold role="heading" aria-level={2}>
          {delivery.supplier}
        </Text>
        <Text variant="figure">{format.money(total)}</Text>
        {delivery.waiting && <WaitingChip />}
        {credited > 0 && (
          <KeyValue
            label="After credits"
            value={format.money(total - credited)}
          />
        )}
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
      <InvoiceRow delivery={delivery} />
      <DeliveryActions delivery={delivery} items={items} />
      <Returns returns={delivery.returns} items={items} />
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
        {tax > 0 && <ListRow title="Tax" value={format.money(tax)} />}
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
      {shiftId ? <TillRow shiftId={shiftId} /> : null}
      {photoUrl && <PhotoCard label="Invoice photo" photoUrl={photoUrl} />}
    </>
  );
}

export function DeliveryPage({id}: {id: string}): ReactElement {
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

export function DeliveryDetailScreen(): ReactElement {
  return <DeliveryPage id={useParams<'DeliveryDetail'>().id} />;
}
