import type {MarginFall} from '@coffee/domain';
import type {Format} from '../../components';

export const shareText = (share: number, format: Format): string =>
  format.number(share, {style: 'percent', maximumFractionDigits: 1});

/** "Milk rose from €1.19 / L to €1.49 / L". */
export const riseText = (
  {itemName, unit, unitCostBefore, unitCost}: MarginFall,
  format: Format,
): string =>
  `${itemName} rose from ${format.unitCost(unitCostBefore, unit)} to ${format.unitCost(unitCost, unit)}`;
