import {flowOf, type Transaction} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, useFormat, WaitingChip} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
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
  const flow = flowOf(transaction);
  return (
    <ListRow
      icon={deliveryId ? 'local-shipping' : icon}
      iconTone={tone}
      title={titleOf(transaction)}
      subtitle={
        type === 'expense'
          ? (note ?? undefined)
          : `${format.time(createdAt)}${paymentMethod ? ` · ${paymentText(paymentMethod)}` : ''}`
      }
      value={format.signedMoney(flow)}
      valueNote={tip ? `Tip ${format.money(tip)}` : undefined}
      valueTone={toneOfSign(flow)}
      onPress={() => navigation.navigate('TransactionDetail', {id})}>
      {waiting && <WaitingChip />}
    </ListRow>
  );
}
