import type Decimal from 'decimal.js';
import {Exact} from '../../numbers/fixed';
import {toStored} from '../../numbers/typedQuantity';
import {isUnit} from '../words/customary';
import type {Meaning} from './meaning';
import type {RowMeasures} from './measures';
import type {Basis} from '../records';

/** A number, and what it may count. */
export interface Figure {
  value: Decimal;
  meaning: Meaning;
}

/** A row's numbers, before the sheet as a whole has decided between packs and units. */
export interface RowFigures {
  measures: RowMeasures;
  /** The amounts that add up to it. */
  balance: Figure[];
  minLevel: Figure[];
  /** In minor units, as is `value`, the sheet's own total for the row. */
  cost: Figure | undefined;
  value: Decimal | undefined;
  hasUnitCell: boolean;
  /** The Unit cell says what the balance counts, and is not there only to complete a pack's size. */
  isCountedInUnit: boolean;
  /** The cost is called a unit cost, and the Unit cell says what a unit is. */
  hasUnitCost: boolean;
  /** Nothing gave a unit, so it counts in pieces. */
  isUnitAssumed: boolean;
}

/** How the numbers that do not say are read. */
export interface Reading {
  countIn: Basis;
  costPer: Basis;
}

/** A cost per g or ml, in minor units, that was more likely meant for a kg or a litre. */
export const DEAR = 50;

export const totalOf = (figures: Figure[], basis: Basis): Decimal =>
  Exact.sum(
    0,
    ...figures.map(({value, meaning}) => {
      const measure = meaning[basis];
      const {qty} = measure;
      if (Number.isInteger(qty)) return value.times(qty);
      // Packs count at the size that is stored, so that four bottles here equal four in a count.
      return toStored(
        value,
        isUnit(measure) ? qty : toStored(1, qty).toNumber(),
      );
    }),
  );

/** Minor units per g, ml or piece. A row with only a total value shares that out. */
export function unitCostOf(
  {cost, value, balance}: RowFigures,
  {countIn, costPer}: Reading,
): Decimal {
  if (cost) return cost.value.div(cost.meaning[costPer].qty);
  const qty = totalOf(balance, countIn);
  return value && !qty.isZero() ? value.div(qty) : new Exact(0);
}

export const valueOf = (figures: RowFigures, reading: Reading): Decimal =>
  totalOf(figures.balance, reading.countIn).times(unitCostOf(figures, reading));

/** Whether a reading misses the sheet's own total by more than rounding explains. */
export function missesValue(figures: RowFigures, reading: Reading): boolean {
  const {value} = figures;
  const gap = value?.minus(valueOf(figures, reading)).abs();
  return !!value && !!gap?.gt(value.abs().div(100).plus(1));
}
