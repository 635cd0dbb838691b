import {
  daysIn,
  eachDay,
  formatDate,
  periodAround,
  type DeliveriesReport,
  type Period,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  BarChart,
  Button,
  Card,
  FigureCard,
  FigureGrid,
  HorizontalBars,
  SectionHeading,
  Text,
  useFormat,
  type Bar,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';

const FIRST_BARS = 8;

function Ranking({title, bars}: {title: string; bars: Bar[]}): ReactElement {
  const [all, setAll] = useState(false);
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <HorizontalBars bars={all ? bars : bars.slice(0, FIRST_BARS)} />
        {!all && bars.length > FIRST_BARS && (
          <Button
            variant="plain"
            label={`Show all ${bars.length}`}
            onPress={() => setAll(true)}
          />
        )}
      </Card>
    </>
  );
}

/** A bar for each day, week or month: the finest that a phone has room for. */
function SpendChart({report, period}: Omit<Props, 'onSupplier'>): ReactElement {
  const format = useFormat();
  const length = daysIn(period);
  const kind = length <= 14 ? 'day' : length <= 92 ? 'week' : 'month';
  const startOf = (date: string): string => {
    const {from} = periodAround(kind, date);
    return from < period.from ? period.from : from;
  };
  const totals = new Map(eachDay(period).map(date => [startOf(date), 0]));
  for (const {date, total} of report.days) {
    totals.set(startOf(date), (totals.get(startOf(date)) ?? 0) + total);
  }
  const pattern = {day: 'EEE d', week: 'd MMM', month: 'MMM yy'}[kind];
  return (
    <>
      <SectionHeading title={`By ${kind}`} />
      <Card>
        <BarChart
          description={`Spent on deliveries by ${kind}: ${format.money(report.total)} in all`}
          labels={[...totals.keys()].map(date => formatDate(date, pattern))}
          series={[{label: 'Spent', values: [...totals.values()]}]}
          formatValue={format.shortMoney}
        />
      </Card>
    </>
  );
}

interface Props {
  report: DeliveriesReport;
  period: Period;
  onSupplier: (supplier: string) => void;
}

export function Breakdown({report, period, onSupplier}: Props): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  return (
    <>
      <FigureGrid>
        <FigureCard label="Spent" value={format.money(report.total)} />
        <FigureCard label="Deliveries" value={format.number(report.count)} />
      </FigureGrid>
      {daysIn(period) > 1 && <SpendChart report={report} period={period} />}
      <Ranking
        title="By supplier"
        bars={report.suppliers.map(({supplier, total, count, credited}) => ({
          label: `${supplier} (${format.number(count)})${credited ? ` · after ${format.money(credited)} credit` : ''}`,
          value: total,
          text: format.money(total),
          onPress: () => onSupplier(supplier),
        }))}
      />
      <Ranking
        title="By item"
        bars={report.items.map(({itemId, name, unit, qty, total}) => ({
          label: `${name} · ${format.quantity(qty, unit)}`,
          value: total,
          text: format.money(total),
          onPress: () => navigation.navigate('ItemDetail', {id: itemId}),
        }))}
      />
      {report.otherCharges !== 0 && (
        <Text variant="label" tone="muted">
          Other charges of {format.money(report.otherCharges)} belong to no
          item.
        </Text>
      )}
      {!!report.tax && (
        <Text variant="label" tone="muted">
          The items’ figures leave out {format.money(report.tax)} of tax.
        </Text>
      )}
      {!!report.credited && (
        <Text variant="label" tone="muted">
          Returns and credits of {format.money(report.credited)} have been taken
          off.
        </Text>
      )}
    </>
  );
}
