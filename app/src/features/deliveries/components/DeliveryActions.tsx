import {
  blockedByReturns,
  linesLeftOf,
  type Delivery,
  type StockItem,
} from '@coffee/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  ActionError,
  Button,
  Notice,
  Row,
  Text,
  useFormat,
} from '../../../components';
import {useSave} from '../../../store';
import {confirm, inform} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {useAction} from '../../../utils/useAction';
import {useEditable} from '../useEditable';
import {
  announce,
  effectOfDeleting,
  expenseChange,
  receiptOf,
  WINDOW_CLOSED,
} from '../wording';

export function DeliveryActions({
  delivery,
  items,
}: {
  delivery: Delivery;
  items: readonly StockItem[];
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const action = useAction();
  const editable = useEditable(delivery);

  async function remove(): Promise<void> {
    const blocked = blockedByReturns(delivery);
    if (blocked) return void inform('It has a return', blocked);
    const {expense, expenseChanged} = delivery;
    const sure = await confirm({
      title: 'Delete this delivery?',
      message: [
        expenseChanged && expenseChange(delivery, format),
        effectOfDeleting(delivery, items, format),
        expense && `The expense of ${format.money(expense.amount)} goes too.`,
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Delete delivery',
      destructive: true,
    });
    if (!sure) return;
    const {reply} = await save('deleteDelivery', {}, delivery);
    if (navigation.isFocused()) navigation.goBack();
    announce(
      'Delivery deleted',
      {reply, items, before: receiptOf(delivery)},
      format,
    );
  }

  return (
    <>
      <Row wrap>
        <Button
          icon="edit"
          label="Edit"
          style={styles.half}
          disabled={!editable || action.busy}
          onPress={() => navigation.navigate('DeliveryForm', {id: delivery.id})}
        />
        <Button
          destructive
          variant="outline"
          icon="delete-outline"
          label="Delete"
          style={styles.half}
          disabled={!editable}
          busy={action.busy}
          onPress={() => action.run(remove)}
        />
      </Row>
      <ActionError action={action} />
      {editable ? (
        <Text variant="caption" tone="muted" align="center">
          Can be changed until {format.dayTime(delivery.editableUntil)}
        </Text>
      ) : (
        <Notice tone="muted" message={WINDOW_CLOSED} />
      )}
      {linesLeftOf(delivery).length > 0 && (
        <Button
          variant="outline"
          icon="assignment-return"
          label="Return or credit"
          disabled={action.busy}
          onPress={() =>
            navigation.navigate('ReturnForm', {deliveryId: delivery.id})
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({half: {flexGrow: 1}});
