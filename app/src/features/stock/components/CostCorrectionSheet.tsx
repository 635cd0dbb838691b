import {COST_CORRECTION, type StockItem} from '@coffee/domain';
import type {ReactElement} from 'react';
import {FormSheet, Text, useFormat} from '../../../components';
import {useSave} from '../../../store';
import {toast} from '../../../utils/toast';
import {useCostInput} from '../useMeasuredInput';
import {MeasuredCostField} from './MeasuredFields';

interface Props {
  item: StockItem;
  onClose: () => void;
}

export function CostCorrectionSheet({item, onClose}: Props): ReactElement {
  const format = useFormat();
  const save = useSave();
  const cost = useCostInput(item);
  async function correct(): Promise<void> {
    const unitCost = cost.submit();
    if (unitCost === undefined) return;
    await save('createMovement', {
      itemId: item.id,
      reason: COST_CORRECTION,
      qty: 0,
      unitCost,
    });
    onClose();
    toast(`Average cost is now ${format.unitCost(unitCost, item.unit)}`);
  }
  return (
    <FormSheet
      title="Correct cost"
      dirty={cost.dirty}
      onSave={correct}
      onClose={onClose}>
      <Text variant="label" tone="muted">
        The average cost is {format.unitCost(item.avgCost, cost.measure)}. A new
        one applies from now on: past sales and expenses stay as they are.
      </Text>
      <MeasuredCostField autoFocus input={cost} qty={item.balance} />
    </FormSheet>
  );
}
