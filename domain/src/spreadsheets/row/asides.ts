import {containerNamed, isSameContainer} from '../words/containers';
import {qtyOf} from './packs';
import type {RowContext} from './rowContext';
import {isMeasured, readSize} from '../words/sizes';
import type {Size} from '../words/sizes';
import {PIECES} from '../words/units';

const AMOUNT = String.raw`\d[\d.,]*(?: ?[x×] ?\d[\d.,]*)?(?: ?(?:k?g|[mc]?l|ltr?|lbs?|(?:fl\.? ?)?oz|gal(?:lon)?s?|qt|pt)\b)?`;
const PHRASE = new RegExp(
  String.raw`(?:[^\s\d(,]+ (?:of|à|de|da|van|mit) )?${AMOUNT}`,
  'gi',
);

/** Whether a size in passing could be a pack of the row's unit: "250 g" of kg, but not of pcs. */
function fits(size: Size, {unit, container = ''}: Size): boolean {
  if (size.container && !containerNamed(size.container)) return false;
  if (!unit) return isSameContainer(size.container ?? '', container);
  if (unit === PIECES)
    return isMeasured(size) ? !!size.times : !!size.container;
  return size.unit
    ? size.unit.unit === unit.unit
    : !!size.container && unit.qty > 1;
}

/** A pack that only the item's name or a note gives: "Cups (sleeve of 50)", "Oat milk 6 × 1 L". */
export function packInPassing(row: RowContext, stated: Size): Size[] {
  if (row.layout.source !== 'own' || stated.amount) return [];
  return (row.asides.match(PHRASE) ?? [])
    .filter(phrase => /[a-z]/i.test(phrase))
    .map(phrase => readSize(phrase, row))
    .flatMap(read => (read.ok ? read.value : []))
    .filter(size => size.amount?.gt(0) && fits(size, stated))
    .filter(size => qtyOf(size) !== stated.unit?.qty)
    .slice(0, 1);
}

/** The container of a note such as "price is per case". */
export const pricedInPassing = ({asides}: RowContext): string | undefined =>
  containerNamed(/\b(?:per|pro|par|por) (\S+)/i.exec(asides)?.[1] ?? '')?.name;
