import {LIMITS} from '../../limits';
import type {DecimalSeparator, Parsed} from '../../numbers/parse';
import {refuse, toInputText} from '../../numbers/parse';
import type {Measure} from '../../numbers/quantity';
import {quoted, textOf} from '../words/cells';
import {holdsOf, isVessel} from '../words/containers';
import type {Cell} from '../records';
import type {RowContext} from './rowContext';
import {isMeasured, readSize} from '../words/sizes';
import type {Size, Wording} from '../words/sizes';

const LONGEST_LIST = 1500;

/** "case = 12000; carton = 1000" */
export const packsText = (
  packs: readonly Measure[],
  mark: DecimalSeparator,
): string =>
  packs.map(({name, qty}) => `${name} = ${toInputText(qty, mark)}`).join('; ');

/** Reads one pack, or a list as `packsText` writes it. */
function readPacks(cell: Cell, wording: Wording): Parsed<Size[]> {
  const text = textOf(cell).slice(0, LONGEST_LIST);
  if (text.split('=').length > LIMITS.packs + 1)
    return refuse(`An item can have at most ${LIMITS.packs} packs`);
  const listed = [...text.matchAll(/(.+?) ?= ?(\d[^;=]*)(?:; ?|$)/gy)];
  const isList = listed.map(([all]) => all).join('') === textOf(cell);
  const sizes: Size[] = [];
  for (const [, container, size] of isList ? listed : [[]]) {
    const read = readSize(size ?? cell, wording);
    if (!read.ok) return read;
    sizes.push({...read.value, ...(container && {container})});
  }
  return {ok: true, value: sizes};
}

/** Adds what the heading says: "Bag size (kg)". */
const under = (heading: Size | undefined, size: Size): Size => ({
  ...size,
  container: size.container ?? heading?.container,
  inner: size.inner ?? heading?.inner,
  ...(!size.unit &&
    !size.unconvertible && {
      unit: heading?.unit,
      unconvertible: heading?.unconvertible,
    }),
});

/** How many g, ml or pcs a size comes to. A number without a unit counts `each`. */
export const qtyOf = ({times, amount, unit}: Size, each = 1): number =>
  amount
    ?.times(times ?? 1)
    .times(unit?.qty ?? each)
    .toNumber() ?? 0;

const isBareCount = (size: Size): boolean => !isMeasured(size) && !size.times;

/** "Case of 12" and "1 L bottle" as one pack, if the first can be a number of the second. */
function nested(outer: Size, inner: Size): Size[] | undefined {
  const holds = holdsOf(inner.container);
  if (
    !isBareCount(outer) ||
    inner.times ||
    holds === 'anything' ||
    holds === 'many'
  )
    return undefined;
  // A case of 1000 and a sleeve of 50 both count cups.
  if (
    isBareCount(inner) &&
    inner.container &&
    qtyOf(outer) % qtyOf(inner) === 0 &&
    !outer.inner
  )
    return [outer, inner];
  const {container, amount: times} = outer;
  return [{...inner, container, times, inner: inner.container}];
}

/** What two cells about one pack say together, or nothing if they disagree. */
export function joined(pack: Size, size: Size): Size[] | undefined {
  // A size of only "kg" gives the unit, but "L" may be Large.
  if (!size.amount)
    return size.unit?.unit === 'g' ? [pack, {unit: size.unit}] : [pack];
  if (qtyOf(pack) === qtyOf(size)) return [pack];
  const container = pack.container ?? size.container;
  if (!pack.amount) return [{...size, container, unit: size.unit ?? pack.unit}];
  const isSame = [pack.times, pack.amount].some(one =>
    one?.eq(size.times ?? size.amount ?? 0),
  );
  const same = isMeasured(pack) || pack.times ? pack : size;
  return (
    nested(pack, size) ?? (isSame ? [{...same, container}] : nested(size, pack))
  );
}

/** The packs in a row's Pack and Pack size cells. The first may lack a size. */
export function writtenPacks(row: RowContext): Size[] {
  const {fields, headingSizes} = row;
  const packs = (row.read('pack', readPacks) ?? []).map(pack =>
    under(headingSizes.pack, pack),
  );
  const size = row.read('packSize', readSize);
  if (size && !size.amount && (size.unit?.unit ?? 'ml') === 'ml')
    row.warn(
      'packSize',
      `${quoted(fields.packSize)} has no number, and is left out`,
    );
  if (!size) return packs;
  const together =
    joined(packs[0] ?? {}, under(headingSizes.packSize, size)) ??
    row.block(
      'packSize',
      `${quoted(fields.packSize)} and ${quoted(fields.pack)} do not agree. Keep one of them`,
    );
  return [...(together ?? []), ...packs.slice(1)];
}

/** The 350 ml of a paper cup is what fits in it, and no stock. */
export const isCapacity = (size: Size, name: string): boolean =>
  isMeasured(size) &&
  ((size.unit?.unit ?? 'ml') === 'ml' || size.unit?.name === 'oz') &&
  isVessel(name);

/** For an item kept in pieces, "24 × 330 ml" is a pack of 24, and "330 ml" is no pack. */
export function inPieces(size: Size): Size | undefined {
  const {container, times, inner} = size;
  if (!isMeasured(size) || size.unit?.unit === 'pcs') return size;
  if (times) return {container, amount: times, inner};
  return holdsOf(container) === 'many' ? size : undefined;
}
