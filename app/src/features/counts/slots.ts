import {
  addQuantities,
  amountIn,
  bulkMeasure,
  measureFor,
  MEASURES,
  measuresOf,
  parseTally,
  sameQuantity,
  toInputText,
  toMilli,
} from '@coffee/domain';
import type {Measure, Measured, MeasureSystem, Parsed} from '@coffee/domain';
import {separator} from '../../utils/locale';

/** What was typed, by slot. */
export type Texts = Record<string, string>;

/** One field of a row. A pack's slot is its name. */
export type Slot = Measure & {slot: string; isPack: boolean};

/**
 * The slot of loose stock names its measure, so a figure kept on the device is never read in
 * another. The empty one is g, ml or pcs. No pack's name is empty or starts with a space.
 */
const looseSlot = ({name, qty}: Measure): string =>
  qty === 1 ? '' : ` ${name}`;

export const textIn = (texts: Texts, slot: string): string =>
  Object.hasOwn(texts, slot) ? (texts[slot] ?? '') : '';

/** An item's fields: one for each pack, then the loose stock in the measure that it was typed in, or else the shop's. */
export function slotsOf(
  {packs, unit}: Measured,
  texts: Texts,
  system: MeasureSystem,
): Slot[] {
  // A US shop is offered every measure.
  const loose =
    measuresOf(unit, 'us').find(one => Object.hasOwn(texts, looseSlot(one))) ??
    (unit === 'pcs' ? MEASURES.pcs : bulkMeasure(unit, system));
  return [
    ...packs.map(pack => ({...pack, slot: pack.name, isPack: true})),
    {...loose, slot: looseSlot(loose), isPack: false},
  ];
}

export const readTexts = (
  item: Measured,
  texts: Texts,
  system: MeasureSystem,
): Parsed<number | null> =>
  parseTally(
    slotsOf(item, texts, system).map(({slot, qty}) => ({
      text: textIn(texts, slot),
      size: qty,
    })),
    separator,
  );

/** A quantity as it would be typed: whole packs of the largest size that fits, and the rest loose. */
export function textsFor(
  qty: number,
  {packs, unit}: Measured,
  system: MeasureSystem,
): Texts {
  const [pack] = packs
    .filter(one => one.qty <= qty)
    .sort((a, b) => b.qty - a.qty);
  const whole = pack ? Math.floor(toMilli(qty) / toMilli(pack.qty)) : 0;
  const rest = addQuantities(qty, -whole * (pack?.qty ?? 0));
  const bulk = bulkMeasure(unit, system);
  const loose = sameQuantity(
    amountIn(rest, bulk) * bulk.qty,
    rest,
    unit,
    system,
  )
    ? bulk
    : measureFor(rest, unit, system);
  return {
    ...(pack && {[pack.name]: String(whole)}),
    ...((rest > 0 || !pack) && {
      [looseSlot(loose)]: toInputText(amountIn(rest, loose), separator),
    }),
  };
}

/** Whether `after` only fills in another field, as when the loose stock follows the packs. */
export function carriesOn(before: Texts, after: Texts): boolean {
  const filled = Object.entries(before).filter(([, text]) => text.trim());
  return (
    filled.length > 0 &&
    filled.every(([slot, text]) => textIn(after, slot) === text)
  );
}
