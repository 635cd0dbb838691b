import {
  formatDate,
  isPaid,
  nameKey,
  priceChange,
  type Purchase,
  type Unit,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  Card,
  HorizontalBars,
  LineChart,
  ListRow,
  StatusChip,
  Text,
  useFormat,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';

const MOST_SERIES = 4;

/** Each supplier's purchases, keeping their order: newest first. */
function bySupplier(purchases: readonly Purchase[]): Purchase[][] {
  const groups = new Map<string, Purchase[]>();
  for (const purchase of purchases) {
    const key = nameKey(purchase.supplier);
    groups.set(key, [...(groups.get(key) ?? []), purchase]);
  }
  return [...groups.values()];
}

/** Each supplier's latest price, and how their prices have moved. */
export function SupplierPrices({
  purchases,
  unit,
}: {
  purchases: readonly Purchase[];
  unit: Unit;
}): ReactElement | null {
  const format = useFormat();
  const bulk = format.bulk(unit);
  const paid = purchases.filter(isPaid);
  if (paid.length === 0) return null;
  const groups = bySupplier(paid);
  const dates = [...new Set(paid.map(({date}) => date))].reverse();
  return (
    <Card>
      <Text bold role="heading" aria-level={2}>
        Latest price by supplier
      </Text>
      <HorizontalBars
        bars={groups
          .flatMap(group => group.slice(0, 1))
          .sort((a, b) => a.unitCost - b.unitCost)
          .map(({supplier, unitCost}) => ({
            label: supplier,
            value: unitCost,
            text: format.unitCost(unitCost, unit),
          }))}
      />
      {dates.length > 1 && (
        <LineChart
          height={180}
          description={`Price per ${bulk.name} by supplier, over ${dates.length} delivery days. Each price is listed below.`}
          labels={dates.map(date => formatDate(date, 'd MMM'))}
          formatValue={format.money}
          series={groups.slice(0, MOST_SERIES).map(group => ({
            label: group[0]?.supplier ?? '',
            values: dates.map(date => {
              const bought = group.find(purchase => purchase.date === date);
              return bought ? bought.unitCost * bulk.qty : null;
            }),
          }))}
        />
      )}
    </Card>
  );
}

export function PurchaseRow({
  purchase: {supplier, date, qty, unitCost, total, deliveryId},
  earlier,
  unit,
}: {
  purchase: Purchase;
  /** The purchases before it, newest first. */
  earlier: readonly Purchase[];
  unit: Unit;
}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const before = earlier.find(
    one => isPaid(one) && nameKey(one.supplier) === nameKey(supplier),
  );
  const percent = Math.round(
    priceChange(unitCost, before?.unitCost ?? 0) * 100,
  );
  return (
    <ListRow
      title={supplier}
      subtitle={`${format.day(date)} · ${format.exactQuantity(qty, unit)}`}
      value={isPaid({unitCost}) ? format.unitCost(unitCost, unit) : 'Free'}
      valueNote={`${format.money(total)} in all`}
      onPress={() => navigation.navigate('DeliveryDetail', {id: deliveryId})}>
      {percent !== 0 && (
        <StatusChip
          label={`${percent > 0 ? 'Up' : 'Down'} ${format.number(Math.abs(percent))}%`}
          icon={percent > 0 ? 'trending-up' : 'trending-down'}
          tone={percent > 0 ? 'warning' : 'positive'}
        />
      )}
    </ListRow>
  );
}
