import {MEASURES} from '../../numbers/measures';
import type {Measure} from '../../numbers/measures';
import type {ImportChoices} from '../records';
import {SHEET_UNITS, unitNamed, wordKey} from './units';
import type {SheetUnit} from './units';

/** What has to be known before an ounce or a gallon has a size. */
export interface Custom {
  ounces?: 'weight' | 'volume';
  gallons?: ImportChoices['gallons'];
}

const OUNCE: SheetUnit = {...MEASURES.oz, unit: 'g'};
const VOLUMES = ['fl oz', 'pt', 'qt', 'half gal', 'gal'];

const volumes = (gallon: number, flOzInIt: number): SheetUnit[] =>
  [flOzInIt, 8, 4, 2, 1].map((share, i) => ({
    name: VOLUMES[i] ?? '',
    unit: 'ml',
    qty: gallon / share,
  }));

const GALLONS = {
  us: volumes(MEASURES.gal.qty, 128),
  imperial: volumes(4546.09, 160),
};

const ALL_UNITS = [...SHEET_UNITS, OUNCE, ...GALLONS.us, ...GALLONS.imperial];

/** As opposed to a pack. */
export const isUnit = ({name, qty}: Measure): boolean =>
  ALL_UNITS.some(unit => unit.name === name && unit.qty === qty);

const NAMES = new Map(
  Object.entries({
    oz: 'oz ounce onza',
    'oz wt': 'ozwt',
    'fl oz': 'floz fz',
    pt: 'pt pint',
    qt: 'qt quart',
    'half gal': 'halfgal halfgallon',
    gal: 'gal gallon galon galone',
    other: '# tbsp tsp libra',
  }).flatMap(([name, words]) => words.split(' ').map(word => [word, name])),
);

const nameOf = (text: string): string | undefined =>
  NAMES.get(wordKey(text).replace(/s$/, ''));

/** Makes one word of "fl. oz", "oz wt" and "half gallon", and pounds of "5#". */
export const joinMeasures = (text: string): string =>
  text
    .replace(/fl(?:uid)?\.? ?(?:oz|ounce)/gi, 'floz')
    .replace(/oz\.? \(?w(?:eigh)?t\b\)?|\b(?:net )?wt\.? oz/gi, 'ozwt')
    .replace(/\bhalf[ -]gal/gi, 'halfgal')
    .replace(/(\d) ?#(?! ?\d)/g, '$1 lb');

/** A measure whose size differs between countries, or between weight and volume. */
export const isCustomary = (word: string): boolean => !!nameOf(word);

/** The unit that a word names, as far as the `custom` is known. */
export function unitIn(word: string, custom: Custom): SheetUnit | undefined {
  let name = nameOf(word);
  if (!name) return unitNamed(word);
  if (name === 'oz' && custom.ounces)
    name = custom.ounces === 'weight' ? 'oz wt' : 'fl oz';
  if (name === 'oz wt') return OUNCE;
  return custom.gallons && GALLONS[custom.gallons].find(u => u.name === name);
}

/** What the owner has to say before this word can be converted, if that would help. */
export function missingFor(
  word: string,
  {ounces}: Custom,
): keyof Custom | undefined {
  const name = nameOf(word);
  if (name === 'oz') return ounces ? 'gallons' : 'ounces';
  return VOLUMES.includes(name ?? '') ? 'gallons' : undefined;
}

/** Beside pounds an ounce is a weight, and beside gallons a volume. */
export function ouncesBeside(text: string): Custom['ounces'] {
  const units = (wordKey(joinMeasures(text)).match(/[a-z]+/g) ?? []).map(
    word => unitIn(word, {gallons: 'us'})?.unit,
  );
  if (units.includes('g') === units.includes('ml')) return undefined;
  return units.includes('g') ? 'weight' : 'volume';
}

const LIQUID =
  /milk\b|\b(?:cream(?:er)?|half (?:and|&|n) half|syrups?|sauces?|juices?|water|sodas?|cola|coke|tonic|seltzer|lemonade|kombucha|cider|concentrate|brew|extract|oil|vinegar|puree|nectar|eggnog|beer|wine|drinks?|beverages?)\b/;
const SOLID =
  /\b(?:powder(?:ed)?|beans?|ground|blend|mix|cheese|sour|whipped|condensed|dry|dried|bars?|chips?|milk chocolate|tartar)\b/;

/** A guess, which the owner is shown before it is used. */
export function soundsLiquid(name: string): boolean {
  const key = wordKey(name).replace('barista blend', '');
  return LIQUID.test(key) && !SOLID.test(key);
}
