import {COST_CORRECTION, field, OPENING} from '@coffee/domain';
import {useSave} from '../../store';
import {useCostInput, useQuantityInput} from './useMeasuredInput';
import type {Measured, MeasuredInput} from './useMeasuredInput';

export interface OpeningFigures {
  qty: number;
  unitCost?: number;
}

export interface OpeningForm {
  quantity: MeasuredInput;
  cost: MeasuredInput;
  dirty: boolean;
  /** Gives the checked figures; where there are none, the fields show why. */
  check: () => OpeningFigures | undefined;
  /** Books them as of now. An empty shelf keeps just its cost. */
  add: (itemId: string, figures: OpeningFigures) => Promise<void>;
}

export function useOpeningStock(
  item: Measured,
  initial: Partial<OpeningFigures> = {},
): OpeningForm {
  const save = useSave();
  const quantity = useQuantityInput(item, {
    rule: field.level,
    initial: initial.qty,
  });
  const cost = useCostInput(item, {
    follows: quantity.measure,
    initial: initial.unitCost,
  });
  return {
    quantity,
    cost,
    dirty: quantity.dirty || cost.dirty,
    check() {
      const qty = quantity.submit();
      if (qty === 0 && !cost.dirty) return {qty};
      const unitCost = cost.submit();
      return qty === undefined || unitCost === undefined
        ? undefined
        : {qty, unitCost};
    },
    async add(itemId, {qty, unitCost}) {
      if (unitCost === undefined) return;
      const reason = qty === 0 ? COST_CORRECTION : OPENING;
      await save('createMovement', {itemId, reason, qty, unitCost});
    },
  };
}
