import {
  flowOf,
  isPayment,
  type FinanceReport,
  type Transaction,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, useFormat, WaitingChip} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {toneOfSign} from '../../../utils/theme';
import {paymentText, titleOf, transactionTypes} from '../wording';

export function TransactionRow({
  transaction,
}: {
  transaction: Marked<Transaction>;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {id, type, note, createdAt, deliveryId, paymentMethod, tip, waiting} =
    transaction;
  const {icon, tone} = transactionTypes[type];
  const details = isPayment(transaction)
    ? [format.time(createdAt), paymentMethod && paymentText(paymentMethod)]
    : [note, transaction.shiftId && 'From the till'];
  const flow = flowOf(transaction);
  return (
    <ListRow
      icon={
        deliveryId && type === 'expense'
          ? 'local-shipping'
          : transaction.seriesId
            ? 'repeat'
            : icon
      }
      iconTone={tone}
      title={titleOf(transaction)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={format.signedMoney(flow)}
      valueNote={tip ? `Tip ${format.money(tip)}` : undefined}
      valueTone={toneOfSign(flow)}
      onPress={() => navigation.navigate('TransactionDetail', {id})}>
      {waiting && <WaitingChip />}
    </ListRow>
  );
}

/** All of a day's sales, which open one by one. */
export function DaySalesRow({
  day: {date, orderCount, sales},
}: {
  day: FinanceReport['days'][number];
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {icon, tone} = transactionTypes.sale;
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={plural(orderCount, 'sale')}
      value={format.signedMoney(sales)}
      valueTone={toneOfSign(sales)}
      onPress={() =>
        navigation.navigate('Transactions', {
          type: 'sale',
          from: date,
          to: date,
        })
      }
    />
  );
}
