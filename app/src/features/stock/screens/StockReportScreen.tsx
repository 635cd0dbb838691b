import type {StockReport} from '@coffee/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {
  Button,
  ListPage,
  ListRow,
  PeriodSelector,
  SectionHeading,
  Sheet,
  UnderlinedTabs,
  useFormat,
  usePeriod,
} from '../../../components';
import {useRead} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {ReportSummary} from '../components/ReportSummary';
import {ValueFlow} from '../components/ValueFlow';

/** What the items can be ranked by. `order` is 1 where the lowest comes first. */
const RANKINGS = [
  {label: 'Used', value: 'used', qty: 'usedQty', order: -1},
  {label: 'Wasted', value: 'wasted', qty: 'wastedQty', order: -1},
  {
    label: 'Variance',
    value: 'countVariance',
    qty: 'countVarianceQty',
    order: 1,
  },
  {label: 'Received', value: 'received', qty: 'receivedQty', order: -1},
  {label: 'Closing', value: 'closingValue', qty: 'closingQty', order: -1},
  {label: 'Cost of goods', value: 'costOfGoods', qty: undefined, order: -1},
] as const;
type Ranking = (typeof RANKINGS)[number];

const ranked = (
  lines: StockReport['items'],
  {value, order}: Ranking,
): StockReport['items'] =>
  [...lines].sort((a, b) => order * (a[value] - b[value]));

export function StockReportScreen(): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const params = useParams<'StockReport'>();
  const periodState = usePeriod(
    params ? {from: params.from, to: params.to} : 'month',
  );
  const query = useRead('getStockReport', periodState.period);
  const [rank, setRank] = useState(params?.rank);
  const ranking = RANKINGS.find(one => one.value === rank) ?? RANKINGS[0];
  const [openId, setOpenId] = useState<string>();
  const report = query.data;
  const lines = useMemo(
    () => report && ranked(report.items, ranking),
    [report, ranking],
  );
  const opened = lines?.find(line => line.itemId === openId);
  return (
    <>
      <ListPage
        title="Stock report"
        query={query}
        items={lines}
        keyOf={line => line.itemId}
        renderItem={line => (
          <ListRow
            title={line.name}
            value={format.money(line[ranking.value])}
            valueNote={
              ranking.qty && format.quantity(line[ranking.qty], line.unit)
            }
            onPress={() => setOpenId(line.itemId)}
          />
        )}
        header={
          <>
            <PeriodSelector {...periodState} />
            {report && (report.items.length > 0 || report.sales > 0) && (
              <ReportSummary report={report} />
            )}
            {!!lines?.length && (
              <>
                <SectionHeading title="By item" />
                <UnderlinedTabs
                  label="Show for each item"
                  options={RANKINGS}
                  value={ranking.value}
                  onChange={setRank}
                />
              </>
            )}
          </>
        }
        empty={{
          icon: 'bar-chart',
          title: 'No stock in this period',
          message: 'The report starts with opening stock or a delivery.',
          action: {
            label: 'Register delivery',
            onPress: () => navigation.navigate('DeliveryForm'),
          },
        }}
      />
      {opened && (
        <Sheet
          title={opened.name}
          onClose={() => setOpenId(undefined)}
          footer={
            <Button
              variant="outline"
              label="Open item"
              onPress={() => {
                setOpenId(undefined);
                navigation.navigate('ItemDetail', {id: opened.itemId});
              }}
            />
          }>
          <ValueFlow values={opened} line={opened} />
        </Sheet>
      )}
    </>
  );
}
