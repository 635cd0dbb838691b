import {
  LIMITS,
  WASTE_REASONS,
  worthOf,
  type StockItem,
  type WasteInput,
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
import {useAction} from '../../../utils/useAction';
import {useQuantityInput} from '../useMeasuredInput';
import {useRecordWaste} from '../waste/useRecordWaste';
import {reasonLabel} from '../wording';
import {MeasuredQuantityField} from './MeasuredFields';

type Reason = WasteInput['reason'];

interface Props {
  item: StockItem;
  onClose: () => void;
}

/** A quantity, then a reason: the tap on the reason saves. */
export function WasteSheet({item, onClose}: Props): ReactElement {
  const format = useFormat();
  const recordWaste = useRecordWaste();
  const action = useAction();
  const quantity = useQuantityInput(item);
  const [note, setNote] = useState('');
  const [chosen, setChosen] = useState<Reason>(WASTE_REASONS[0]);
  const {unit, balance, avgCost} = item;

  async function record(reason: Reason): Promise<void> {
    const wasted = quantity.submit();
    if (wasted === undefined) return;
    setChosen(reason);
    await recordWaste(
      {reason, lines: [{itemId: item.id, qty: wasted, note: note || null}]},
      `${format.exactQuantity(wasted, unit)} written off`,
    );
    onClose();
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
