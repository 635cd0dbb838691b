import * as domain from '@coffee/domain';
import type {Measure, Measured, MeasureSystem, Unit} from '@coffee/domain';
import {locale, separator} from '../../utils/locale';

/** Given an item in place of its unit, each of these uses the item's packs. */
export interface QuantityFormat {
  system: MeasureSystem;
  /** An item's unit as the shop knows it: "g", or "lb, oz". */
  unitName: (unit: Unit) => string;
  /** "89.6 L", "5 cases + 4 L". Never rounded to 0, nor to `apartFrom`. */
  quantity: (qty: number, of: Unit | Measured, apartFrom?: number) => string;
  /** "+500 ml", "−1.2 L". */
  signedQuantity: (qty: number, unit: Unit) => string;
  /** "12.25 kg", "8 fl oz": not rounded, for a figure that somebody typed, in the `measure` that was stored with it. */
  exactQuantity: (
    qty: number,
    of: Unit | Measured,
    measure?: string | null,
  ) => string;
  /** "89,550 ml", as the books keep it. */
  storedQuantity: (qty: number, unit: Unit) => string;
  /** "2 blocks", "1.5 lb": a quantity in the given pack or measure. */
  quantityIn: (qty: number, measure: Measure) => string;
  /** The same as text for a field: "2", "1.5". */
  quantityText: (qty: number, measure: Measure) => string;
  /** What the shop can type a quantity in, from large to small. */
  measures: (of: Unit | Measured) => Measure[];
  /** kg or lb, L or gal, or a piece. */
  bulk: (unit: Unit) => Measure;
  /** What an empty field for stock is in: g or ml, and in a US shop lb or gal. */
  usualMeasure: (unit: Unit) => Measure;
  /** The measure to reopen a stored quantity in. It holds the quantity exactly. */
  measureFor: (
    qty: number,
    of: Unit | Measured,
    preferred?: Measure | null,
  ) => Measure;
  /** What a `QuantityField` starts with, given the measure that was stored with the quantity. */
  fieldText: (qty: number, measure?: string | null) => string;
  /** The measure to store with what a `QuantityField` holds. The item's own unit needs none. */
  typedIn: (text: string) => {measure?: string};
  /** Reads a number of measures, each of `size`, or else what a `QuantityField` holds, into g, ml or pcs. */
  parseQuantity: (text: string, size?: number) => domain.Parsed<number>;
}

const US_UNITS = {g: 'lb, oz', ml: 'gal, fl oz', pcs: 'pcs'};

const storedMeasure = (
  qty: number,
  name?: string | null,
): Measure | undefined =>
  Object.values(domain.MEASURES).find(
    one => one.name === name && domain.typedAmount(qty, one),
  );

const quantityIn = (qty: number, measure: Measure): string =>
  domain.formatPacks(domain.amountIn(qty, measure), measure.name, locale);

const quantityText = (qty: number, measure: Measure): string =>
  domain.toInputText(domain.amountIn(qty, measure), separator);

export function quantityFormat(system: MeasureSystem): QuantityFormat {
  return {
    system,
    unitName: unit => (system === 'us' ? US_UNITS[unit] : unit),
    quantity: (qty, of, apartFrom) =>
      domain.formatQuantity(qty, of, locale, system, apartFrom),
    signedQuantity: (qty, unit) =>
      (qty > 0 ? '+' : '') + domain.formatQuantity(qty, unit, locale, system),
    exactQuantity(qty, of, name) {
      const measure = system === 'us' && storedMeasure(qty, name);
      return measure
        ? quantityIn(qty, measure)
        : domain.formatExactQuantity(qty, of, locale, system);
    },
    storedQuantity: (qty, unit) =>
      domain.formatStoredQuantity(qty, unit, locale, system),
    quantityIn,
    quantityText,
    measures: of => domain.measuresOf(of, system),
    bulk: unit => domain.bulkMeasure(unit, system),
    usualMeasure: unit =>
      system === 'us' && unit !== 'pcs'
        ? domain.bulkMeasure(unit, system)
        : domain.smallMeasure(unit),
    measureFor: (qty, of, preferred) =>
      domain.measureFor(qty, of, system, preferred),
    fieldText(qty, name) {
      const measure = storedMeasure(qty, name);
      return measure
        ? `${quantityText(qty, measure)} ${name}`
        : domain.toInputText(qty, separator);
    },
    typedIn(text) {
      const {measure} = domain.splitMeasure(text);
      return measure && measure.qty !== 1 ? {measure: measure.name} : {};
    },
    parseQuantity(text, size) {
      if (size) return domain.parseQuantity(text, separator, size);
      const {amount, measure} = domain.splitMeasure(text);
      return domain.parseQuantity(amount, separator, measure?.qty);
    },
  };
}
