import {EXPORT_NAMES} from '@coffee/domain';
import type {DecimalSeparator} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Notice,
  Page,
  PeriodSelector,
  PickerField,
  SaveBar,
  usePeriod,
} from '../../../components';
import {useSession, useShop, useWaitingEdits} from '../../../store';
import {separator} from '../../../utils/locale';
import {useParams} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {useAction} from '../../../utils/useAction';
import {deliverExport} from '../files/device';
import type {ExportOrder} from '../files/order';

const NAMES = ['accounts', ...EXPORT_NAMES] as const;

const FILES: Record<ExportOrder['name'], {label: string; detail: string}> = {
  accounts: {
    label: 'Everything for the accountant',
    detail:
      'A daily summary, transactions, deliveries and stock, with receipt and invoice photos',
  },
  transactions: {
    label: 'Transactions',
    detail: 'Every sale, refund, expense and supplier credit',
  },
  stock: {
    label: 'Stock balances',
    detail: 'Each item’s balance and value at the end of the period',
  },
  movements: {
    label: 'Stock movements',
    detail: 'Everything received, sold, wasted or counted',
  },
  deliveries: {
    label: 'Deliveries',
    detail: 'Each invoice and return, line by line',
  },
  feedback: {label: 'Feedback', detail: 'Ratings and comments, with baristas'},
};

const NUMBER_STYLES = [
  {value: '.', label: '12.50', detail: 'Commas between the columns'},
  {value: ',', label: '12,50', detail: 'Semicolons between the columns'},
] as const;

export function ExportScreen(): ReactElement {
  const {shop} = useShop();
  const {serverUrl} = useSession();
  const waiting = useWaitingEdits().length;
  const fromFinance = useParams<'Export'>();
  const periodState = usePeriod(fromFinance ?? 'month');
  const [name, setName] = useState<ExportOrder['name']>(
    fromFinance ? 'accounts' : 'transactions',
  );
  const [decimal, setDecimal] = useState<DecimalSeparator>(separator);
  const action = useAction();
  const order = {shopId: shop.id, name, decimal, ...periodState.period};

  return (
    <Page
      title="Export"
      footer={
        <SaveBar
          action={action}
          saveLabel={name === 'accounts' ? 'Export ZIP' : 'Export CSV'}
          onSave={() => deliverExport(order, serverUrl)}
        />
      }>
      <PeriodSelector {...periodState} />
      <PickerField
        label="What to export"
        hint={FILES[name].detail}
        options={NAMES.map(value => ({value, ...FILES[value]}))}
        value={name}
        onChange={setName}
      />
      <PickerField
        label="Write numbers as"
        hint="Choose the way your spreadsheet program shows them"
        options={NUMBER_STYLES}
        value={decimal}
        onChange={setDecimal}
      />
      {waiting > 0 && (
        <Notice
          tone="warning"
          message={`${plural(waiting, 'edit')} on this device will be missing from the file until sent.`}
        />
      )}
    </Page>
  );
}
