import {packInPassing, pricedInPassing} from './asides';
import {isBlank, textOf} from '../words/cells';
import {containerNamed, isSameContainer} from '../words/containers';
import {inPieces, isCapacity, joined, qtyOf, writtenPacks} from './packs';
import type {ImportField} from '../records';
import type {RowContext} from './rowContext';
import {isMeasured, readSize} from '../words/sizes';
import type {Size} from '../words/sizes';
import {PIECES} from '../words/units';
import type {SheetUnit} from '../words/units';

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

/** The unit "case of 6" beside the size "750 ml" is a case, and its pack is "case of 6 × 750 ml". */
function readCells(row: RowContext): {unitCell?: Size; inCells: Size[]} {
  const unitCell = readUnitCell(row);
  const inCells = writtenPacks(row);
  const [size] = inCells;
  if (
    !unitCell?.amount ||
    isMeasured(unitCell) ||
    !size?.amount ||
    !isMeasured(size)
  )
    return {unitCell, inCells};
  const {container = 'pack'} = unitCell;
  const together =
    joined({...unitCell, container}, size) ??
    row.block(
      'unit',
      `write it with its size, as in “${container} of 6 × 1 L”, and clear the pack size`,
    );
  return {unitCell: {container}, inCells: together ?? []};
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
  const {unitCell, inCells} = readCells(row);
  // A Pack cell of only "kg" or "case" stands in for a missing Unit cell.
  const sizeless = inCells.find(
    size => !size.amount && (size.container || size.unit || size.unconvertible),
  );
  const stated = unitCell ?? sizeless;
  const keepsPieces = stated?.unit === PIECES && !stated.amount;
  const isSized = (size: Size): boolean => !!size.amount?.gt(0);
  const sources = [
    inCells.filter(isSized),
    // "4 × 250 g" and "4.50 per sleeve of 50" describe a pack too.
    [...counted, ...priced.filter(size => size.container)]
      .filter(isSized)
      .slice(0, 1),
    stated ? packInPassing(row, stated) : [],
  ];
  const packs = (sources.find(found => found.length > 0) ?? [])
    .flatMap(size =>
      keepsPieces || isCapacity(size, row.name) ? (inPieces(size) ?? []) : size,
    )
    .filter(size => !restates(size, stated));

  if (stated && isUnknown(stated, packs))
    row.cannotConvert('unit', stated.unconvertible ?? textOf(row.fields.unit));
  for (const {unconvertible} of packs)
    if (unconvertible) row.cannotConvert(packField(row), unconvertible);
  const other = sizeless?.container ?? pricedInPassing(row);
  const isCostBare = !isBlank(row.fields.cost) && priced.length === 0;
  if (
    other &&
    stated?.unit &&
    packs.length === 0 &&
    !stated.amount &&
    isCostBare
  )
    row.warn(
      'cost',
      `it is read per ${stated.unit === PIECES ? 'piece' : stated.unit.name}, as the size of one ${other} is not given`,
    );

  // "28.00 / kg" says nothing of a pack of 250, or of 4 bags.
  const others = [...counted, ...packs];
  const hints = stated || others.length > 0 ? others : priced;
  const plain =
    stated?.unit ??
    (hints.find(isMeasured) ?? hints.find(size => size.unit))?.unit;
  const headings = Object.values(row.headingSizes);
  if (!plain && headings.some(size => size?.isMixed))
    row.block('unit', 'the heading names several. Choose this row’s');
  return {stated, packs, plain};
}
