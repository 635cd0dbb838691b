import {
  LIMITS,
  toIso,
  WASTE_REASONS,
  worthOf,
  type Movement,
  type StockItem,
} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  confirmDiscard,
  FieldFrame,
  Notice,
  Row,
  Sheet,
  TextField,
  useFormat,
} from '../../../components';
import {useSave, useShop} from '../../../store';
import {toast} from '../../../utils/toast';
import {useAction} from '../../../utils/useAction';
import {useQuantityInput} from '../useMeasuredInput';
import {reasonLabel} from '../wording';
import {MeasuredQuantityField} from './MeasuredFields';

interface Props {
  item: StockItem;
  onUndo: (movement: Movement) => unknown;
  onClose: () => void;
}

/** A quantity, then a reason: the tap on the reason saves. */
export function WasteSheet({item, onUndo, onClose}: Props): ReactElement {
  const format = useFormat();
  const {now} = useShop();
  const save = useSave();
  const action = useAction();
  const quantity = useQuantityInput(item);
  const [note, setNote] = useState('');
  const [chosen, setChosen] = useState('');
  const {unit, balance, avgCost} = item;

  async function record(reason: string): Promise<void> {
    const wasted = quantity.submit();
    if (wasted === undefined) return;
    setChosen(reason);
    const input = {itemId: item.id, qty: -wasted, reason, note: note || null};
    const at = toIso(now());
    const {id, reply} = await save('createMovement', input);
    // Offline there is no answer to undo by, so this stands in for it.
    const movement: Movement = reply ?? {
      ...input,
      id,
      shopId: item.shopId,
      version: 1,
      kind: 'manual',
      type: 'waste',
      refId: null,
      at,
      date: format.dateOf(at),
      unitCost: avgCost,
      value: worthOf(-wasted, avgCost),
      balanceAfter: null,
      reversed: false,
      isReversal: false,
    };
    onClose();
    toast(`${format.quantity(wasted, unit)} written off`, {
      label: 'Undo',
      onPress: () => onUndo(movement),
    });
  }

  async function close(): Promise<void> {
    const dirty = quantity.dirty || note !== '';
    if (!action.busy && (!dirty || (await confirmDiscard(action)))) onClose();
  }

  function hint(): string {
    const inStock = `${format.quantity(balance, unit)} in stock`;
    if (quantity.value === undefined) return inStock;
    return quantity.value > balance
      ? `more than the ${inStock}`
      : `worth ${format.money(worthOf(quantity.value, avgCost))}`;
  }

  return (
    <Sheet title={`Waste: ${item.name}`} onClose={close}>
      <MeasuredQuantityField
        autoFocus
        label="Quantity wasted"
        unit={unit}
        hint={hint()}
        input={quantity}
      />
      {action.error ? (
        <Notice
          tone="negative"
          message={action.error}
          action={{
            label: 'Retry',
            onPress: () => action.run(() => record(chosen)),
          }}
        />
      ) : null}
      <FieldFrame label="Tap the reason to save">
        <Row wrap>
          {WASTE_REASONS.map(reason => (
            <Button
              key={reason}
              variant="outline"
              label={reasonLabel(reason)}
              busy={action.busy && reason === chosen}
              disabled={action.busy}
              style={styles.reason}
              onPress={() => action.run(() => record(reason))}
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        hideLabel
        label="Note"
        placeholder="Note (optional)"
        maxLength={LIMITS.textLength}
        value={note}
        onChange={setNote}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({reason: {flexGrow: 1}});
