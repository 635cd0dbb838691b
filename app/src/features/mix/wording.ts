import type {MarginFall} from '@coffee/domain';
import type {Format} from '../../components';

/** "Milk rose from €1.19 / L to €1.49 / L". */
export function riseText(
  {itemName, unit, unitCostBefore, unitCost}: MarginFall,
  format: Format,
): string {
  const unbroken = (cost: number): string =>
    format.unitCost(cost, unit).replaceAll(' ', '\u00a0');
  return `${itemName} rose from ${unbroken(unitCostBefore)} to ${unbroken(unitCost)}`;
}
