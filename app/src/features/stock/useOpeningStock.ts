import {OPENING} from '@coffee/domain';
import {useSave} from '../../store';
import {useCostInput, useQuantityInput} from './useMeasuredInput';
import type {Measured, MeasuredInput} from './useMeasuredInput';

export interface OpeningStock {
  quantity: MeasuredInput;
  cost: MeasuredInput;
  dirty: boolean;
  /** Whether it can be saved; if not, the fields show why. */
  check: () => boolean;
  save: (itemId: string) => Promise<void>;
}

export function useOpeningStock(item: Measured): OpeningStock {
  const save = useSave();
  const quantity = useQuantityInput(item);
  const cost = useCostInput(item);
  return {
    quantity,
    cost,
    dirty: quantity.dirty || cost.dirty,
    check: () => ![quantity.submit(), cost.submit()].includes(undefined),
    async save(itemId) {
      if (quantity.value === undefined) return;
      await save('createMovement', {
        itemId,
        reason: OPENING,
        qty: quantity.value,
        unitCost: cost.value,
      });
    },
  };
}
