import {LRUCache} from 'lru-cache';
import {phrases} from './phrases';
import {wordsOf} from './words';

/** Things that cafés sell, whose names sound like a complaint. */
const COMMON_NAMES = [
  'cold brew',
  'cold brewed',
  'cold drip',
  'cold foam',
  'cold press',
  'cold pressed',
  'hot chocolate',
  'hot choc',
  'hot cocoa',
  'hot cross bun',
  'long black',
  'slow drip',
  'slow brew',
  'slow roast',
  'slow roasted',
  'burnt caramel',
  'burnt honey',
  'burnt butter',
  'burnt basque',
  'bitter orange',
  'bitter lemon',
  'bitter chocolate',
  'sour cherry',
  'sour cream',
  'sour dough',
  'dry cappuccino',
  'dirty chai',
  'sweet cream',
  'frozen yogurt',
];

const PLAIN_NAME = phrases`((DRINK|FOOD|EXTRA|SIZE|iced|extra|no|less) )*(DRINK|FOOD|EXTRA|SIZE|iced|hot|cold)`;
const SERVED_COLD = / (iced|cold|frozen|nitro) /;
/** A name of one word, such as the option "Weak", is a name only after one of these. */
const AFTER_ARTICLE = '(?<= (?:the|a|an|my|your|for|ordered|got))';

const spellings = new LRUCache<string, string>({
  max: 5000,
  memoMethod: name =>
    ` ${wordsOf(name)
      .filter(word => /\w/.test(word))
      .join(' ')} `,
});

/** Replaces each name with a word such as `item3`, so that "cold brew" says nothing of temperature. */
export function withoutNames(text: string, names: readonly string[]): string {
  return [...names, ...COMMON_NAMES]
    .map(name => spellings.memo(name))
    .flatMap(name => [name, /^ \w+ \w+ /.exec(name)?.[0] ?? name])
    .filter(
      name =>
        text.includes(name) && name.match(PLAIN_NAME)?.[0] !== name.trim(),
    )
    .sort((a, b) => b.length - a.length)
    .reduce((sofar, name, i) => {
      const guard = name.trim().includes(' ') ? '' : AFTER_ARTICLE;
      return sofar.replace(
        new RegExp(`${guard}${name.trimEnd()}(?= )`, 'g'),
        `${SERVED_COLD.test(name) ? ' iced' : ''} item${i}`,
      );
    }, text);
}
