import {inPeriod, type Period, type ProfitReport} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  KeyValue,
  RowGroup,
  Sheet,
  useFormat,
} from '../../../components';
import {useAppNavigation} from '../../../utils/navigation';
import {costLines, type Line} from '../lines';
import {
  StatementHead,
  StatementRow,
  type StatementColumn,
} from './StatementRow';

interface Props {
  report: ProfitReport;
  period: Period;
}

function NetSalesSheet({
  report,
  period,
  onClose,
}: Props & {onClose: () => void}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {sales, refunds, salesTax, netSales} = report;
  const list = (type: 'sale' | 'refund') => (): void => {
    onClose();
    navigation.navigate('Transactions', {...period, type});
  };
  return (
    <Sheet title="Net sales" onClose={onClose}>
      <KeyValue label="Revenue" value={format.money(sales)} />
      <KeyValue label="Refunds" value={format.money(0 - refunds)} />
      {salesTax !== 0 && (
        <KeyValue
          label="Tax collected"
          value={format.signedMoney(0 - salesTax)}
        />
      )}
      <KeyValue strong label="Net sales" value={format.money(netSales)} />
      <Button variant="outline" label="Show sales" onPress={list('sale')} />
      {refunds > 0 && (
        <Button
          variant="outline"
          label="Show refunds"
          onPress={list('refund')}
        />
      )}
    </Sheet>
  );
}

export function Statement({
  report,
  period,
  before,
}: Props & {before: StatementColumn}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const [showsSales, setShowsSales] = useState(false);
  const name = inPeriod(format.today, period)
    ? 'So far'
    : format.period(period);
  const columns = [{name, report}, before];
  const lines: Line[] = [
    {
      label: 'Net sales',
      amountIn: ({netSales}) => netSales,
      open: () => setShowsSales(true),
    },
    ...costLines(
      columns.flatMap(column => column.report ?? []),
      period,
      navigation,
    ),
    {
      label: 'Profit',
      amountIn: ({profit}) => profit,
      open: () => navigation.navigate('ProductMix', period),
    },
  ];
  return (
    <>
      <RowGroup>
        <StatementHead columns={columns} />
        {lines.map(line => (
          <StatementRow key={line.label} line={line} columns={columns} />
        ))}
      </RowGroup>
      {showsSales && (
        <NetSalesSheet
          report={report}
          period={period}
          onClose={() => setShowsSales(false)}
        />
      )}
    </>
  );
}
