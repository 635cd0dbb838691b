import type {Measure} from '../../numbers/quantity';
import {isBlank, isNumeric, quoted, textOf} from '../words/cells';
import {containerNamed, holdsOf, isSameContainer} from '../words/containers';
import {WORDS} from '../words/headings';
import {qtyOf} from './packs';
import type {RowContext} from './rowContext';
import {packField} from './rowUnit';
import type {Mentions, WrittenUnit} from './rowUnit';
import type {Size} from '../words/sizes';
import {PIECES} from '../words/units';
import type {SheetUnit} from '../words/units';

/** Everything that a row's numbers could count. Sizes are in g, ml or pcs. */
export interface RowMeasures {
  /** The kg, L or pcs that the row is written in. */
  plain: SheetUnit;
  /** What a number counts if the sheet is in units. It is a pack where the Unit cell names one. */
  unit: Measure;
  /** What it counts if the sheet is in packs. */
  pack: Measure | undefined;
  /** The 750 ml of "6 × 750 ml". */
  inner: Measure | undefined;
  /** One piece, or one of the pack's inner parts. */
  piece: Measure | undefined;
  /** The packs that the item gets. `inner` is among them if its name is certain. */
  packs: Measure[];
}

type Packs = Omit<RowMeasures, 'unit' | 'piece'>;

const UNNAMED = 'pack';
const UNNAMED_INNER = 'piece';
/** A pack's size without a unit is believed between these, in g or ml. */
const LIKELY_PACK = {least: 25, most: 60_000};
/** Up to this, a size is more likely that of one thing in a case than of the case. */
const LARGEST_PART = 2500;

export const sizeUnknown = (container: string): string =>
  `the row does not say how much one ${containerNamed(container)?.name ?? container} holds. Add its pack size`;

export const otherUnit = (unit: SheetUnit, plain: SheetUnit): string =>
  `this is in ${unit.name}, but the item is in ${plain.name}`;

const isUnnamed = ({name}: Measure): boolean => holdsOf(name) === 'anything';

/** Gives "6 × 750 ml" the names that the rest of the row uses: "2 cases", "Price per bottle". */
function adoptNames(
  {plain, pack, inner, packs}: Packs,
  mentions: Size[],
): void {
  for (const {container = ''} of mentions) {
    const {name, holds} = containerNamed(container) ?? {};
    if (!pack || !name || holds === 'anything') continue;
    if ([...packs, inner].some(one => one && isSameContainer(one.name, name)))
      continue;
    const isPart = holds === 'one' && (inner || plain.unit === 'pcs');
    if (inner?.name === UNNAMED_INNER && holds !== 'many') inner.name = name;
    else if (isUnnamed(pack) && !isPart) pack.name = name;
  }
}

function measurePack(
  size: Size,
  plain: SheetUnit,
  own: Measure | undefined,
  row: RowContext,
): Measure {
  // Beside "1 kg bag", a case of 6 holds bags. Beside "sleeve of 50", a case of 1000 holds cups.
  const each = own && qtyOf(size) % own.qty !== 0 ? own : plain;
  const qty = qtyOf(size, each.qty);
  const isLikely =
    qty === 1 ||
    plain.unit === 'pcs' ||
    row.layout.source !== 'own' ||
    ((!size.inner || !!own) &&
      qty >= LIKELY_PACK.least &&
      qty <= LIKELY_PACK.most);
  if (size.unit && size.unit.unit !== plain.unit) {
    row.block(packField(row), otherUnit(size.unit, plain));
  } else if (!size.unit && !isLikely) {
    row.block(
      packField(row),
      `is one pack really ${qtyOf(size)} ${plain.name}? Add its unit, as in “250 g” or “12 × 1 L”`,
    );
  }
  return {name: size.container ?? UNNAMED, qty};
}

/** "1 kg bag" and "kg bag" are packs, but "1 kg" is the unit itself. */
function packInUnitCell(
  stated: Size | undefined,
  plain: SheetUnit,
): Measure | undefined {
  const qty = stated?.amount ? qtyOf(stated, plain.qty) : stated?.unit?.qty;
  if (!qty || (!stated?.container && qty === plain.qty)) return undefined;
  return {name: stated?.container ?? UNNAMED, qty};
}

/** The pack that a unit such as "sleeve" names. One of no known size is itself the piece that is counted. */
function containerAsUnit(
  container: string,
  {plain, pack, inner, packs}: Packs,
  row: RowContext,
): Measure {
  const named = [...packs, inner].find(
    one => one && isSameContainer(one.name, container),
  );
  if (named) return named;
  const {name = container, holds} = containerNamed(container) ?? {};
  if (pack && holds === 'anything') return pack;
  if (plain !== PIECES || (pack && holds === 'many'))
    row.block('unit', sizeUnknown(name));
  else if (holds !== 'one')
    row.warn('packSize', `none is given, so one ${name} counts as 1 piece`);
  return {name, qty: 1};
}

/** Beside "3 cases", a size of "1 L" is that of one carton, and the case's own is unknown. */
function checkCaseSize({name, qty}: Measure, row: RowContext): void {
  const {fields, layout} = row;
  const field = packField(row);
  const heading = row.headingSizes[field]?.container;
  const isNamed = [
    textOf(fields[field]).replace(/[\d()/.,:=-]/g, ' '),
    heading,
  ].some(text => holdsOf(text) === 'many');
  const isCount =
    isNumeric(fields[field]) &&
    !WORDS.size.test(layout.keys[layout.columns[field] - 1] ?? '');
  if (holdsOf(name) !== 'many' || isNamed || isCount || isBlank(fields[field]))
    return;
  const text = `is ${quoted(fields[field])} a whole ${name}? Write “${name} of” before it, or how many there are, as in “6 × 1 L”`;
  if (qty <= LARGEST_PART) row.block(field, text);
  else if (!heading) row.warn(field, text);
}

export function rowMeasures(
  row: RowContext,
  {stated, packs: written, plain = PIECES}: WrittenUnit,
  {counted, priced}: Mentions,
): RowMeasures {
  const own = packInUnitCell(stated, plain);
  const packs = written.map(size => measurePack(size, plain, own, row));
  if (own && packs.some(({name}) => name === own.name))
    own.name = UNNAMED_INNER;
  if (own) packs.push(own);
  const [pack] = packs;
  const {times, inner: innerName, ...content} = written[0] ?? stated ?? {};
  const inner = times && {
    name: innerName ?? UNNAMED_INNER,
    qty: qtyOf(content, plain.qty),
  };
  adoptNames({plain, pack, inner, packs}, [
    stated ?? {},
    ...counted,
    ...priced,
  ]);
  if (pack && inner && ![UNNAMED_INNER, pack.name].includes(inner.name)) {
    // Of "12 × 1 L", a bottle is the litre, but a carton could be the litre or all twelve.
    if (innerName || !isUnnamed(pack) || holdsOf(inner.name) === 'one')
      packs.push(inner);
  }

  if (pack && !inner && !own && plain.unit !== 'pcs') checkCaseSize(pack, row);

  const piece = plain.unit === 'pcs' ? PIECES : inner;
  const container = (stated ?? (pack || plain !== PIECES ? {} : counted[0]))
    ?.container;
  let unit: Measure = own ?? (stated?.unit ? plain : (piece ?? plain));
  if (container && !own)
    unit = containerAsUnit(container, {plain, pack, inner, packs}, row);
  return {plain, unit, pack, inner, piece, packs};
}
