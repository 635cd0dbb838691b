import type {Measure} from '../../numbers/quantity';
import {containerNamed, holdsOf, isSameContainer} from '../words/containers';
import {otherUnit, sizeUnknown} from './measures';
import type {RowMeasures} from './measures';
import {qtyOf} from './packs';
import type {Basis, ImportField} from '../records';
import type {RowContext} from './rowContext';
import type {Size} from '../words/sizes';
import {PIECES} from '../words/units';

/** What a number counts if the sheet is in units, and if it is in packs. The two are one where the sheet says. */
export type Meaning = Record<Basis, Measure>;

export const certainly = (measure: Measure): Meaning => ({
  unit: measure,
  pack: measure,
});

export const isOpen = ({unit, pack}: Meaning): boolean => unit.qty !== pack.qty;

export const unsaid = ({unit, pack}: RowMeasures): Meaning => ({
  unit,
  pack: pack ?? unit,
});

interface Place {
  row: RowContext;
  measures: RowMeasures;
  field: ImportField;
}

function ofContainer(
  word: string,
  isHeading: boolean,
  {row, measures, field}: Place,
): Meaning | undefined {
  const {unit, pack, inner, packs, plain} = measures;
  const {name = word, holds} = containerNamed(word) ?? {};
  if (pack && inner && !packs.includes(inner) && inner.name === name)
    return {unit: inner, pack};
  const named = [...packs, unit].find(one => isSameContainer(one.name, word));
  if (named) return certainly(named);
  if (holds === 'anything' && (pack || holdsOf(unit.name)))
    return certainly(pack ?? unit);
  if (holds === 'one' && plain === PIECES && (pack || !holdsOf(unit.name)))
    return certainly(PIECES);

  // A heading has to serve rows that are packed otherwise, or not at all.
  const {columns} = row.layout;
  const isAllThereIs = !columns.unit && unit === PIECES;
  const hasLoose = !pack && /[1-9]/.test(String(row.fields.extra));
  if (
    !isHeading ||
    hasLoose ||
    !(columns.pack || columns.packSize || isAllThereIs)
  )
    return row.block(field, sizeUnknown(name));
  if (pack) row.warn(field, `one ${name} is taken as one ${pack.name}`);
  else {
    const one = unit === PIECES ? 'piece' : unit.name;
    row.warn('packSize', `none is given, so one ${name} counts as 1 ${one}`);
  }
  return certainly(pack ?? unit);
}

function ofPieces(
  {vague: word}: Size,
  isHeading: boolean,
  {row, measures, field}: Place,
): Meaning | undefined {
  const {unit, pack, piece, plain} = measures;
  // Beside a column of cases, "Units" are the loose ones.
  const vague = word === 'unit' && field === 'extra' && pack ? 'loose' : word;
  if (vague === 'unit') return unsaid(measures);
  if (!pack) {
    // "2 boxes + 5 pcs" cannot be added up without the size of a box.
    if (vague !== 'each' && (holdsOf(unit.name) ?? 'one') !== 'one')
      return row.block(field, sizeUnknown(unit.name));
    return piece || vague === 'loose' || (vague && isHeading)
      ? certainly(unit)
      : row.block(field, otherUnit(PIECES, plain));
  }
  if (vague === 'loose') return certainly(piece ?? plain);
  if (!piece) return unsaid(measures);
  return vague ? {unit: piece, pack} : certainly(piece);
}

/** What a number counts, by the words in its cell or else in its heading. */
export function meaningOf(
  inCell: Size | undefined,
  place: Place,
): Meaning | undefined {
  const {row, measures, field} = place;
  const {plain, piece} = measures;
  const size = inCell ?? row.headingSizes[field];
  if (!size) return unsaid(measures);
  const {unit = PIECES, amount, container, unconvertible} = size;
  if (unconvertible) return row.cannotConvert(field, unconvertible);
  if (unit !== PIECES) {
    if (unit.unit !== plain.unit)
      return row.block(field, otherUnit(unit, plain));
    if (!amount) return certainly(unit);
  }
  if (amount) {
    const each = unit === PIECES ? (piece ?? plain) : unit;
    const qty = qtyOf({...size, unit: undefined}, each.qty);
    const known = [...measures.packs, each].find(one => one.qty === qty);
    return certainly(known ?? {name: `${qty} ${plain.unit}`, qty});
  }
  return container
    ? ofContainer(container, !inCell, place)
    : ofPieces(size, !inCell, place);
}
