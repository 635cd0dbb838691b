import {containerNamed, isSingular} from '../words/containers';
import type {Content} from './contents';
import {sizeInHeading, WORDS} from '../words/headings';
import {IMPORT_FIELDS} from '../records';
import type {Columns, ImportField} from '../records';
import {isCustomary} from '../words/customary';
import {unitNamed} from '../words/units';

interface Column {
  key: string;
  content: Content | undefined;
  /** From 1. */
  number: number;
}

type Test = (
  column: Column,
  found: Columns,
  keys: readonly string[],
) => unknown;
type Kind = keyof typeof WORDS;

/** The heading has a word of one kind, and none of the others. */
const says =
  (kind: Kind, ...unless: Kind[]) =>
  ({key}: Pick<Column, 'key'>): boolean =>
    WORDS[kind].test(key) && !unless.some(other => WORDS[other].test(key));

const MONEY: Kind[] = ['cost', 'price', 'value'];
const NOT_A_COST: Kind[] = ['total', 'selling'];
const NOT_A_BALANCE: Kind[] = [...MONEY, 'minimum', 'other', 'size', 'selling'];

const hasAny = (key: string, kinds: Kind[]): boolean =>
  /[€£$]/.test(key) || kinds.some(kind => WORDS[kind].test(key));

const isCost = (column: Column): boolean =>
  says('cost', 'value', ...NOT_A_COST)(column);
const isPrice = (column: Column): boolean =>
  says('price', ...NOT_A_COST)(column) || /^[€£$] per /.test(column.key);

/** It may be what a pack holds, or how many packs there are. */
export const PACK_QUANTITY =
  /^(?:pack|package|case|box|carton|ctn|outer|packungs) (?:qty|quantity|menge)$/;

/** "Units per case", "Case qty" and "Qty in pack", but not "Stock in cases". */
function isCountPerPack({key}: Column): boolean {
  if (hasAny(key, MONEY)) return false;
  const [, link, word = ''] =
    /.*\b(per|pro|je|par|por|in|w|x) (\S+)/.exec(key) ?? [];
  return (
    (link === 'in' ? isSingular(word) : !!containerNamed(word)) ||
    PACK_QUANTITY.test(key) ||
    /^(?:case|box|pack) (?:of|pack)$/.test(key)
  );
}

/** "On hand", and "Cases" or "Litres" over numbers. */
export function isBalance({key, content}: Omit<Column, 'number'>): boolean {
  if (hasAny(key, NOT_A_BALANCE) || content === 'units') return false;
  if (WORDS.balance.test(key))
    return content === 'numbers' || !hasAny(key, ['item', 'name']);
  const word = key.replace(
    /^(?:(?:no|number|nombre|nb|n|numero) )?(?:of |de |di |full |open |total )?/,
    '',
  );
  return (
    content === 'numbers' &&
    !word.includes(' ') &&
    (!!unitNamed(word) ||
      isCustomary(word) ||
      (!!containerNamed(word) && (word !== key || !isSingular(word))))
  );
}

const isPack = ({key}: Column): boolean =>
  !hasAny(key, MONEY) &&
  (WORDS.packaging.test(key) || (!key.includes(' ') && !!containerNamed(key)));

/**
 * For each field, its surest sign first. A column serves one field, and the fields
 * claim theirs in this order: "Unit cost" is a cost, and "Min stock" a minimum.
 */
const SIGNS: [ImportField, Test][] = [
  [
    'minLevel',
    column =>
      says('minimum', ...MONEY)(column) && !/\bmin\w* order\b/.test(column.key),
  ],
  [
    'costUnit',
    ({key, content}) =>
      content !== 'numbers' &&
      /^(?:(?:priced?|cost|preis|prix|precio) )?(?:per|pro|je|por)$|^(?:price|cost|preis) (?:unit|uom|einheit)$/.test(
        key,
      ),
  ],
  [
    'packSize',
    column =>
      says('size', ...MONEY, 'total')(column) && containerNamed(column.key),
  ],
  [
    'packSize',
    column =>
      says('size', ...MONEY, 'total', 'balance')(column) &&
      !/\b(?:portion|serving)\b/.test(column.key),
  ],
  ['packSize', isCountPerPack],
  [
    'packSize',
    ({key}) =>
      /^(?:qty|quantity|units|pcs|pieces) per (?:\w+ )?unit$/.test(key),
  ],
  // Beside "Pack size", "Pack qty" is the number of packs in stock.
  [
    'pack',
    (column, {packSize}, keys) =>
      isCountPerPack(column) &&
      column.key.replace(/qty|quantity/, 'size') !== keys[packSize - 1],
  ],
  ['extra', says('loose', ...MONEY)],
  [
    'balance',
    column =>
      isBalance(column) &&
      /^(?:in stock|current|closing)\b|\bbalance\b/.test(column.key),
  ],
  ['balance', isBalance],
  [
    'balance',
    ({key}) =>
      /^(?:amount|opening|inventory)\b/.test(key) &&
      !hasAny(key, [...NOT_A_BALANCE, 'item']),
  ],
  ['pack', isPack],
  // Beside a pack's price, a unit cost is only worked out from it, and rounded.
  [
    'cost',
    (column, {pack, packSize}) =>
      (pack || packSize) &&
      (isCost(column) || isPrice(column)) &&
      sizeInHeading(column.key)?.container,
  ],
  [
    'cost',
    column =>
      isCost(column) &&
      /^(?:default unit |unit |avg |average )?cost\b/.test(column.key),
  ],
  ['cost', isCost],
  ['cost', isPrice],
  [
    'value',
    ({key, number}, {cost}) =>
      !WORDS.selling.test(key) &&
      (WORDS.total.test(key)
        ? hasAny(key, MONEY) || (cost && number > cost && !key.includes(' '))
        : says('value', 'other')({key}) && (cost || key.includes(' '))),
  ],
  [
    'unit',
    column =>
      column.content !== 'numbers' &&
      says('unit')(column) &&
      !column.key.includes(' '),
  ],
  [
    'unit',
    column => column.content !== 'numbers' && says('unit', ...MONEY)(column),
  ],
  [
    'name',
    column =>
      says('name')(column) &&
      /^(?:(?:stock|item|product|ingredient) )?\S+$/.test(column.key),
  ],
  [
    'name',
    column =>
      says('item', 'other')(column) &&
      column.content !== 'numbers' &&
      /^(?:(?:stock|inventory) )?\S+$/.test(column.key),
  ],
  ['name', says('name', 'other')],
  ['name', says('description', 'other')],
  // Under a heading that is not known, the cells tell.
  ['unit', ({content}) => content === 'units'],
  [
    'pack',
    ({content, key}, {balance}) =>
      balance &&
      content === 'sizes' &&
      !hasAny(key, [...NOT_A_BALANCE, 'balance', 'total']),
  ],
];

/** Finds the column of each field that is not among those `given`. */
export function guessColumns(
  keys: readonly string[],
  given: Partial<Columns> = {},
  contents: readonly Content[] = [],
): Columns {
  const found = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, given[field] ?? 0]),
  ) as Columns;
  const columns = Array.from(
    {length: Math.max(keys.length, contents.length)},
    (_, i) => ({key: keys[i] ?? '', content: contents[i], number: i + 1}),
  );
  for (const [field, fits] of SIGNS) {
    if (found[field] || given[field] !== undefined) continue;
    const taken = Object.values(found);
    found[field] =
      columns.find(one => !taken.includes(one.number) && fits(one, found, keys))
        ?.number ?? 0;
  }
  return found;
}
