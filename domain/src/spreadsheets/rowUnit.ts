import {containerNamed, isSameContainer} from './containers';
import {inPieces, isCapacity, qtyOf, writtenPacks} from './packs';
import type {ImportField} from './records';
import {cannotConvert} from './rowContext';
import type {RowContext} from './rowContext';
import {isMeasured, readSize} from './sizes';
import type {Size} from './sizes';
import {PIECES} from './units';
import type {SheetUnit} from './units';

/** What the cells and headings of a row's balance and cost say that they count. */
export interface Mentions {
  counted: Size[];
  priced: Size[];
}

/** A row's unit and packs as they are written. */
export interface WrittenUnit {
  /** The Unit cell. */
  stated: Size | undefined;
  packs: Size[];
  /** The kg, L or pcs that the row is written in, if anything names it. */
  plain: SheetUnit | undefined;
}

export const packField = ({layout: {columns}}: RowContext): ImportField =>
  columns.pack && !columns.packSize ? 'pack' : 'packSize';

function readUnitCell(row: RowContext): Size | undefined {
  const size = row.read('unit', readSize);
  if (!size?.amount || !isCapacity(size, row.name)) return size;
  return inPieces(size) ?? {unit: PIECES};
}

/** A pack size of 12 beside the unit "case of 12 L" adds nothing. */
const restates = (pack: Size, stated: Size = {}): boolean =>
  qtyOf(pack) === qtyOf(stated) ||
  (!isMeasured(pack) &&
    [stated.times, stated.amount].some(one => one?.eq(qtyOf(pack))));

/** Only its own pack can explain a unit such as "flat". */
function isUnknown(
  {container, amount, unconvertible}: Size,
  packs: Size[],
): boolean {
  if (unconvertible || amount?.isZero()) return true;
  return (
    !!container &&
    !amount &&
    !containerNamed(container) &&
    !packs.some(pack => isSameContainer(container, pack.container ?? ''))
  );
}

export function writtenUnit(
  row: RowContext,
  {counted, priced}: Mentions,
): WrittenUnit {
  const stated = readUnitCell(row);
  const keepsPieces = stated?.unit === PIECES && !stated.amount;
  const inCells = writtenPacks(row);
  // "4 × 250 g" and "4.50 per sleeve of 50" describe a pack too.
  const elsewhere = [...counted, ...priced.filter(size => size.container)]
    .filter(size => size.amount?.gt(0))
    .slice(0, 1);
  const packs = (inCells.length > 0 ? inCells : elsewhere)
    .flatMap(size =>
      keepsPieces || isCapacity(size, row.name) ? (inPieces(size) ?? []) : size,
    )
    .filter(size => !restates(size, stated));

  if (stated && isUnknown(stated, packs))
    row.block('unit', cannotConvert(row.fields.unit));
  for (const {unconvertible} of packs)
    if (unconvertible) row.block(packField(row), cannotConvert(unconvertible));

  // "28.00 / kg" says nothing of a pack of 250, or of 4 bags.
  const others = [...counted, ...packs];
  const hints = stated || others.length > 0 ? others : priced;
  const plain =
    stated?.unit ??
    (hints.find(isMeasured) ?? hints.find(size => size.unit))?.unit;
  return {stated, packs, plain};
}
