import {inPeriod} from '@coffee/domain';
import type {FinanceReport, Transaction} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  Card,
  kindOf,
  ListPage,
  LoadState,
  PeriodSelector,
  UnderlinedTabs,
  useFormat,
  usePeriod,
} from '../../../components';
import {usePaged, useRead, type Marked} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {
  ExpensesAhead,
  ReportLinks,
  SeriesLink,
} from '../components/FinanceLinks';
import {RevenueChart} from '../components/RevenueChart';
import {Totals} from '../components/Totals';
import {DaySalesRow, TransactionRow} from '../components/TransactionRow';
import {dateText} from '../wording';

/** What each tab lists one by one. Sales come by the day, from the report. */
const LISTED = {
  transactions: {sales: false},
  sales: null,
  refunds: {sales: false, type: 'refund'},
  expenses: {sales: false, refunds: false},
} as const;
type Filter = keyof typeof LISTED;

const TABS = [
  {value: 'transactions', label: 'All'},
  {value: 'sales', label: 'Sales'},
  {value: 'refunds', label: 'Refunds'},
  {value: 'expenses', label: 'Expenses'},
] as const;

/** On a shorter screen, a single day's chart would push its transactions out of view. */
const ROOM_FOR_CHART = 760;

type Line = Marked<Transaction> | FinanceReport['days'][number];

export function FinanceScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {height} = useWindowDimensions();
  const selector = usePeriod('day');
  const {period} = selector;
  const [filter, setFilter] = useState<Filter>('transactions');
  const listed = LISTED[filter];
  const report = useRead('getFinanceReport', period);
  const transactions = usePaged(
    'listTransactions',
    listed && {...period, ...listed},
  );

  // The tab stays mounted, so each visit from the dashboard brings its period anew.
  const asked = useParams<'Finance'>();
  const [applied, setApplied] = useState<typeof asked>();
  if (asked !== applied) {
    setApplied(asked);
    if (asked) {
      selector.choose(kindOf(asked), asked);
      setFilter('transactions');
    }
  }

  const shows = (kind: Filter): boolean =>
    filter === kind || filter === 'transactions';
  const query = listed ? transactions : report;
  const loadedFrom =
    (transactions.hasNextPage && transactions.data?.at(-1)?.date) ||
    period.from;
  const days = (shows('sales') && report.data?.days) || [];
  const lines: Line[] = [
    ...days.filter(day => day.orderCount > 0 && day.date >= loadedFrom),
    ...(transactions.data ?? []),
  ].sort((a, b) => Date.parse(b.date) - Date.parse(a.date));

  const isOneDay = period.from === period.to;
  const addExpense = {
    label: 'Add expense',
    onPress: () => navigation.navigate('ExpenseForm'),
  };
  return (
    <ListPage
      query={query}
      items={query.data && lines}
      onRefresh={() => Promise.all([report.refetch(), transactions.refetch()])}
      add={addExpense}
      keyOf={line => ('id' in line ? line.id : line.date)}
      sectionOf={isOneDay ? undefined : ({date}) => dateText(date, format)}
      renderItem={line =>
        'id' in line ? (
          <TransactionRow transaction={line} />
        ) : (
          <DaySalesRow day={line} />
        )
      }
      empty={{
        icon: 'receipt-long',
        title: `No ${filter} ${inPeriod(format.today, period) ? 'yet' : 'in this period'}`,
        action: shows('expenses')
          ? {...addExpense, label: 'Add an expense'}
          : {label: 'Show all', onPress: () => setFilter('transactions')},
      }}
      header={
        <>
          <PeriodSelector {...selector} />
          {(report.data || transactions.data) && (
            <LoadState query={report}>
              {data => (
                <Card>
                  <Totals report={data} />
                  {(!isOneDay || height >= ROOM_FOR_CHART) && (
                    <RevenueChart period={period} />
                  )}
                </Card>
              )}
            </LoadState>
          )}
          <ReportLinks period={period} />
          <UnderlinedTabs
            label="Type"
            options={TABS}
            value={filter}
            onChange={setFilter}
          />
          {shows('expenses') && <ExpensesAhead />}
          {filter === 'expenses' && <SeriesLink />}
        </>
      }
    />
  );
}
