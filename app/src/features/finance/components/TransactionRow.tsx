import type {Transaction} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListRow, useFormat, WaitingChip} from '../../../components';
import type {Marked} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {toneOfSign} from '../../../utils/theme';
import {flowOf, titleOf, transactionTypes} from '../wording';

export function TransactionRow({
  transaction,
}: {
  transaction: Marked<Transaction>;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {id, type, note, createdAt, deliveryId, waiting} = transaction;
  const {icon, tone} = transactionTypes[type];
  const flow = flowOf(transaction);
  return (
    <ListRow
      icon={deliveryId ? 'local-shipping' : icon}
      iconTone={tone}
      title={titleOf(transaction)}
      subtitle={
        type === 'expense' ? (note ?? undefined) : format.time(createdAt)
      }
      value={format.signedMoney(flow)}
      valueTone={toneOfSign(flow)}
      onPress={() => navigation.navigate('TransactionDetail', {id})}>
      {waiting && <WaitingChip />}
    </ListRow>
  );
}
