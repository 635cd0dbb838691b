import type Decimal from 'decimal.js';
import {refuse} from '../../numbers/parse';
import type {DecimalSeparator, Parsed} from '../../numbers/parse';
import {LONGEST_AMOUNT, quoted, readNumber, textOf} from './cells';
import {containerNamed, isSingular, isVessel, singular} from './containers';
import type {Cell} from '../records';
import {isCustomary, joinMeasures, unitIn} from './customary';
import type {Custom} from './customary';
import {PIECES, unitNamed, wordKey} from './units';
import type {SheetUnit} from './units';

/** What a cell or a heading says that a number counts. In full: "case of 6 × 750 ml bottles". */
export interface Size {
  /** case */
  container?: string;
  /** 6 */
  times?: Decimal;
  /** 750 */
  amount?: Decimal;
  /** ml */
  unit?: SheetUnit;
  /** bottles */
  inner?: string;
  /** A word whose meaning depends on the rest of the row. */
  vague?: 'unit' | 'each' | 'loose';
  /** A heading such as "Size (g/ml)" leaves the unit to each row. */
  isMixed?: boolean;
  /** Its word for a measure of no known size, such as tbsp, or oz before the owner has said which. */
  unconvertible?: string;
}

export interface Wording extends Custom {
  decimal: DecimalSeparator | undefined;
  /** The item's name, whose words may stand for its pieces: "tray of 30 eggs". */
  name: string;
}

export const NUMBER =
  /(?:\d+ )?(?:1\/2|[13]\/4)(?![\d.,])|(?:\d+ ?)?[½¼¾]|\d+(?:[.,'’]\d+|\s\d{3}(?!\d))*|^[.,]\d+/;
const MOST_TOKENS = 12;
const TOKEN = new RegExp(`${NUMBER.source}|[×*=/]|[^\\s\\d().,:×*=/-]+`, 'g');

export const TIMES = /^(?:[x×*=@]|of|a|zu|mit|de|con|da|di|com|van|met|po)$/;
export const PER = /^(?:\/|per|for|pro|je|par|le|la|au|du|por|el|al|za|w)$/;
const FILLER =
  /^(?:an|the|full|whole|large|small|about|approx|ca|tea|['’]?s|er)$/;

export function vagueWord(word: string): Size['vague'] {
  if (/^(?:each|ea|items?|cad|cadauno)$/.test(word)) return 'each';
  return /^(?:unit(?:e?s?|a|aire|ario)|unidade?s?|uds?|einheit(?:en)?|einzel|eenheid|jednostkowa)$/.test(
    word,
  )
    ? 'unit'
    : undefined;
}

interface Part extends Pick<Size, 'unit' | 'unconvertible'> {
  value?: Decimal;
  /** The other words that follow the number. */
  words: string[];
}

/** It gives a weight, a volume or dozens. */
export const isMeasured = ({unit = PIECES, unconvertible}: Size): boolean =>
  unit !== PIECES || !!unconvertible;

/** Puts together the words before any number, and each number with what follows it. */
function sizeFrom(lead: Part, parts: Part[]): Size {
  const content = parts.find(isMeasured) ?? parts.at(-1);
  const factors = parts.flatMap(part => (part !== content && part.value) || []);
  const times = factors.reduce<Decimal | undefined>(
    (product, factor) => factor.times(product ?? 1),
    undefined,
  );
  const size: Size = {
    container: singular(lead.words.join(' ')) || undefined,
    times: times?.eq(1) ? undefined : times,
    amount: content?.value,
    unit: content?.unit ?? lead.unit,
    unconvertible: content?.unconvertible ?? lead.unconvertible,
  };
  const word = parts.flatMap(part => part.words).at(-1);
  if (!word) return size;

  // "1 kg bag", "6-pack" and "12 × 1 L case" name the whole; "6 bottles" names what is in it.
  const {name = word, holds} = containerNamed(word) ?? {};
  const isWhole = size.times
    ? holds === 'many' && isSingular(word)
    : size.unit || holds === 'anything' || isSingular(word);
  if (size.container || !isWhole) return {...size, inner: name};
  const isOne =
    !size.unit && !size.unconvertible && !size.times && size.amount?.eq(1);
  return isOne ? {container: name} : {...size, container: name};
}

const PACK_SLASH_SIZE = /^([1-4]?\d) ?\/ ?(?=[\d.]+ ?[a-z])/i;
const FRACTION = /^(?:1\/2|[12]\/3|[13]\/4|[1357]\/8)(?![\d.])/;

/** US suppliers write four one-gallon jugs as "4/1 gal". A lid for "12/16 oz" fits two cups. */
function withoutSlash(text: string, {gallons, name}: Wording): string {
  if (gallons !== 'us' || FRACTION.test(text)) return text;
  return /oz/i.test(text) && isVessel(name)
    ? text
    : text.replace(PACK_SLASH_SIZE, '$1 x ');
}

/** Reads "kg", "sleeve", "50", "1 kg bag", "50 per sleeve" or "Karton à 12 × 1 l". */
export function readSize(cell: Cell, wording: Wording): Parsed<Size> {
  const {decimal, name} = wording;
  const text = textOf(cell);
  const unclear = (): Parsed<never> =>
    refuse(
      `${quoted(cell)} is not understood. Write it like “kg”, “250 g bag” or “case of 12 × 1 L”`,
    );
  if (text.length > LONGEST_AMOUNT || /^[-−]/.test(text)) return unclear();
  const bare = readNumber(cell, decimal);
  if (bare.ok) return {ok: true, value: {amount: bare.value}};
  const only = unitNamed(text);
  if (only)
    return {ok: true, value: {unit: only, vague: vagueWord(wordKey(text))}};

  const lead: Part = {words: []};
  const parts: Part[] = [];
  let link: 'times' | 'per' | undefined;
  const spaced = withoutSlash(joinMeasures(text), wording)
    .replace('(s)', '')
    .replace(/(\d ?(?:[kmc]?[gl]|oz|lb))x/i, '$1 x');
  const tokens = spaced.match(TOKEN) ?? [];
  if (tokens.length > MOST_TOKENS) return unclear();
  for (const token of tokens) {
    const word = wordKey(token);
    const part = parts.at(-1) ?? lead;
    const unit = unitIn(word, wording);
    if (NUMBER.test(token)) {
      const read = readNumber(token, decimal);
      if (!read.ok) return read;
      if (part !== lead && link !== 'times') return unclear();
      parts.push({value: read.value, words: []});
      link = undefined;
    } else if (TIMES.test(word)) link = 'times';
    else if (PER.test(word)) link = 'per';
    else if (!unit && isCustomary(word)) part.unconvertible = token;
    else if (unit && !part.unit) part.unit = unit;
    else if (unit === PIECES || FILLER.test(word)) continue;
    else if (unit || /\d/.test(word)) return unclear();
    else if (part === lead || containerNamed(word))
      (link ? lead : part).words.push(token);
    else if (word.length > 2 && wordKey(name).includes(word.replace(/s$/, '')))
      part.unit ??= PIECES;
    else return unclear();
  }
  if ([lead, ...parts].filter(isMeasured).length > 1) return unclear();
  return {ok: true, value: sizeFrom(lead, parts)};
}
