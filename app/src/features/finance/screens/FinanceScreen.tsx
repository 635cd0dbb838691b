import {inPeriod, type TransactionType} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  FigureCard,
  FigureGrid,
  kindOf,
  ListPage,
  LoadState,
  PeriodSelector,
  SectionHeading,
  UnderlinedTabs,
  useFormat,
  usePeriod,
  type Option,
} from '../../../components';
import {usePaged, useRead} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {toneOfSign} from '../../../utils/theme';
import {RevenueChart} from '../components/RevenueChart';
import {TransactionRow} from '../components/TransactionRow';

const FILTERS: Option<TransactionType | undefined>[] = [
  {value: undefined, label: 'All'},
  {value: 'sale', label: 'Sales'},
  {value: 'refund', label: 'Refunds'},
  {value: 'expense', label: 'Expenses'},
];

export function FinanceScreen(): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const selector = usePeriod('day');
  const {period} = selector;
  const [type, setType] = useState<TransactionType>();
  const report = useRead('getFinanceReport', period);
  const transactions = usePaged('listTransactions', {...period, type});

  // The tab stays mounted, so each visit from the dashboard brings its period anew.
  const asked = useParams<'Finance'>();
  const [applied, setApplied] = useState<typeof asked>();
  if (asked !== applied) {
    setApplied(asked);
    if (asked) {
      selector.choose(kindOf(asked), asked);
      setType(undefined);
    }
  }

  const addExpense = {
    label: 'Add expense',
    onPress: () => navigation.navigate('ExpenseForm'),
  };
  const takesExpenses = type === undefined || type === 'expense';
  return (
    <ListPage
      query={transactions}
      items={transactions.data}
      onRefresh={() => Promise.all([report.refetch(), transactions.refetch()])}
      add={addExpense}
      sectionOf={transaction => format.day(transaction.date)}
      renderItem={transaction => <TransactionRow transaction={transaction} />}
      empty={{
        icon: 'receipt-long',
        title: `No ${type ?? 'transaction'}s ${inPeriod(format.today, period) ? 'yet' : 'in this period'}`,
        action: takesExpenses
          ? {...addExpense, label: 'Add an expense'}
          : {label: 'Show all', onPress: () => setType(undefined)},
      }}
      header={
        <>
          <PeriodSelector {...selector} />
          {(report.data || transactions.data) && (
            <LoadState query={report}>
              {({sales, refunds, expenses, net, tips}) => (
                <FigureGrid>
                  <FigureCard
                    label="Revenue"
                    value={format.money(sales)}
                    tone={toneOfSign(sales)}
                    note={
                      tips ? `Plus ${format.money(tips)} in tips` : undefined
                    }
                  />
                  <FigureCard
                    label="Refunds"
                    value={format.money(refunds)}
                    tone={toneOfSign(-refunds)}
                  />
                  <FigureCard
                    label="Expenses"
                    value={format.money(expenses)}
                    tone={toneOfSign(-expenses)}
                  />
                  <FigureCard
                    label="Net"
                    value={format.money(net)}
                    tone={toneOfSign(net)}
                  />
                </FigureGrid>
              )}
            </LoadState>
          )}
          <RevenueChart period={period} />
          <SectionHeading
            title="Transactions"
            action={{
              label: 'Orders',
              onPress: () => navigation.navigate('Orders', period),
            }}
          />
          <UnderlinedTabs
            label="Type"
            options={FILTERS}
            value={type}
            onChange={setType}
          />
        </>
      }
    />
  );
}
