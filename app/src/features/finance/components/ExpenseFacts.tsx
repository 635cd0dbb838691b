import type {Transaction} from '@coffee/domain';
import type {ReactElement} from 'react';
import {
  ActionError,
  Button,
  Card,
  ListRow,
  Notice,
  RowGroup,
  Text,
  useFormat,
} from '../../../components';
import {useAll, useSave} from '../../../store';
import {confirm} from '../../../utils/dialog';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useAction} from '../../../utils/useAction';
import {PhotoCard} from '../../photos';
import {rhythmText} from '../wording';
import {TillRow} from './Till';

/** An expense, or a supplier credit, which is changed through its delivery. */
export function ExpenseFacts({
  expense,
  onDeleting,
}: {
  expense: Transaction;
  onDeleting: (expense: Transaction | undefined) => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const format = useFormat();
  const save = useSave();
  const action = useAction();
  const {id, amount, note, photoUrl, deliveryId, deliveryTotal} = expense;
  const series = useAll('listSeries', expense.seriesId ? {} : null).data?.find(
    one => one.id === expense.seriesId,
  );

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete this expense of ${format.money(amount)}?`,
      message: deliveryId
        ? 'Its delivery and the stock received stay as they are.'
        : series && 'Those that follow are still booked on their days.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;

    await action.run(async () => {
      onDeleting(expense);
      try {
        await save('deleteExpense', {}, expense);
      } catch (error) {
        onDeleting(undefined);
        throw error;
      }
      toast('Expense deleted');
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <>
      {deliveryTotal !== null && deliveryTotal !== amount && (
        <Notice
          tone="warning"
          message={`This differs from its delivery, which totals ${format.money(deliveryTotal)}. Stock is valued by the delivery.`}
        />
      )}
      {note ? (
        <Card>
          <Text variant="label" tone="muted">
            Note
          </Text>
          <Text>{note}</Text>
        </Card>
      ) : null}
      {expense.shiftId && <TillRow shiftId={expense.shiftId} />}
      {series && (
        <RowGroup>
          <ListRow
            icon="repeat"
            title="Repeating expense"
            subtitle={rhythmText(series.every, series.startDate)}
            onPress={() => navigation.navigate('SeriesForm', {id: series.id})}
          />
        </RowGroup>
      )}
      {photoUrl ? (
        <PhotoCard label="Receipt photo" photoUrl={photoUrl} />
      ) : null}
      {deliveryId && (
        <Button
          variant="outline"
          icon="local-shipping"
          label="Open its delivery"
          onPress={() =>
            navigation.navigate('DeliveryDetail', {id: deliveryId})
          }
        />
      )}
      {expense.type === 'expense' && (
        <>
          <ActionError action={action} />
          <Button
            icon="edit"
            label="Edit"
            disabled={action.busy}
            onPress={() => navigation.navigate('ExpenseForm', {id})}
          />
          <Button
            destructive
            variant="outline"
            icon="delete-outline"
            label="Delete"
            busy={action.busy}
            onPress={remove}
          />
        </>
      )}
    </>
  );
}
