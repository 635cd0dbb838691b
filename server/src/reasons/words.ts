import {searchKey} from '@coffee/domain';

const list = (text: string): string[] => text.trim().split(/\s+/);

/** Words that are also understood with two letters swapped, or with a letter doubled or dropped. */
export const KEY_WORDS = list(`
  wait waited waiting slow long queue minutes forever ready delayed took ages hour
  cold lukewarm tepid freezing scalding boiling temperature warm melted hot
  taste tasted tastes tasteless bitter burnt watery weak bland stale sour sweet flavour
  disgusting gross awful horrible terrible undrinkable soggy
  wrong ordered order instead missing forgot forgotten asked received incorrect different
  rude unfriendly friendly attitude ignored unprofessional dismissive impolite unhelpful
  condescending disrespectful grumpy arrogant barista staff service
  expensive overpriced overcharged pricey price prices money worth small tiny portion
  leaked leaking leaky spilled spilt packaging squashed crushed flimsy lid sleeve popped
  coffee cappuccino espresso croissant almond very really never barely way
`);

/** Real words that are one slip away from a key word. */
const NOT_SLIPS = new Set(
  list(`
    slate warm water sweat staf stuff barley burn tasked fright steel read wake
    waite prise prince pries wroth potion split spied soon queen tool
    forget tok weal worst mall tin hoot waist wasted order older coffer
  `),
);

const squeezed = (word: string): string => word.replace(/(.)\1+/g, '$1');

function slipsOf(word: string): string[] {
  return [...word].flatMap((letter, i) => {
    const [head, tail] = [word.slice(0, i), word.slice(i + 1)];
    if (i === 0 || word.length < 4) return [];
    const swapped = head + tail.slice(0, 1) + letter + tail.slice(1);
    return word.length > 5 ? [swapped, head + tail] : [swapped];
  });
}

const SPELLINGS = new Map([
  ...KEY_WORDS.flatMap(word =>
    slipsOf(word).map(slip => [slip, word] as const),
  ),
  ...KEY_WORDS.flatMap(word => [
    [squeezed(word), word] as const,
    [word, word] as const,
  ]),
  ...Object.entries({
    minutes: 'min mins minute minuts minits minuets mn mns',
    hour: 'hr',
    hours: 'hrs',
    queue: 'que q cue qeue lineup',
    slow: 'slo',
    cold: 'kold cld colt',
    lukewarm: 'lukwarm lookwarm lewkwarm lukeworm lukewarmish',
    flavour: 'flavor flava',
    flavourless: 'flavorless',
    espresso: 'expresso',
    wrong: 'rong wrng wong',
    instead: 'insted instaed',
    rude: 'rood rud',
    expensive: 'expencive exspensive expansive expesnive spenny exxy',
    overpriced: 'overprised overprized overprice',
    spilled: 'spiled',
    apologise: 'apologize',
    apologised: 'apologized',
    so: 'soo',
    too: 'tooo',
    was: 'wuz waz ws',
    though: 'tho',
    you: 'u',
    with: 'w',
    and: 'n',
    because: 'cos cuz coz bc',
    few: 'one two three four couple',
    many: 'five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fourty fifty sixty',
  }).flatMap(([word, slips]) => list(slips).map(slip => [slip, word] as const)),
]);

function respell(word: string): string {
  if (NOT_SLIPS.has(word)) return word;
  const short = squeezed(word);
  const isStretched = /(.)\1\1/.test(word);
  const meant = SPELLINGS.get(short);
  return (
    SPELLINGS.get(word) ??
    (meant && squeezed(meant) === short ? meant : isStretched ? short : word)
  );
}

const REWRITES: [RegExp, string][] = [
  [/['’`´]/g, ''],
  [/\b4ever\b|\bfor ever\b/g, 'forever'],
  [/\b\d(\.\d)? ?(stars?|\/ ?(5|10))\b/g, 'stars'],
  [/\b\d{1,2}(:\d\d ?(am|pm)?|([.]\d\d)? ?(am|pm))\b/g, ' clock '],
  [
    /\b(at|until|till?|by) \d{1,2}\.[0-5]\d\b(?= ?(and|but|,|\.|$))/g,
    '$1 clock ',
  ],
  [
    /[$€£¥] ?\d+([.,]\d+)?|\d+([.,]\d+)? ?([$€£¥]|(p|c)\b)|\d+[.,]\d\d\b|\${2,}/g,
    ' money ',
  ],
  [/\b1\/2\b/g, 'half'],
  [/(\d)m\b/g, '$1 minutes'],
  [/(?<!\d)[0-4](?!\d)/g, ' few '],
  [/\d+/g, ' many '],
  [
    /\b(is|was|were|are|do|does|did|has|have|had|could|would|should)nt\b/g,
    '$1 not',
  ],
  [/\b(cant|cannot)\b/g, 'can not'],
  [/\bwont\b/g, 'will not'],
  [/\b(aint|wasent|wasnet)\b/g, 'was not'],
  [/\b(didnot|dident|dint)\b/g, 'did not'],
  [/\b(could|would|should)(ve| of)\b/g, '$1 have'],
  [/\bno[ -]?one\b/g, 'nobody'],
  [/\bw\/o\b/g, 'without'],
  [/\b(it|that|where|what|there)s\b/g, '$1 is'],
  [
    /\b(luke|flat|over|under|pre|after)[ -](warm|white|priced|charged|cooked|baked|extracted|roasted|order\w*|taste)s?\b/g,
    '$1$2',
  ],
  [/&/g, ' and '],
  [/[.!?;\n]+/g, ' . '],
  [/[,:()—–]| - /g, ' , '],
];

/**
 * A text as plain words, with "," and "." for its stops. Contractions are spelled out and slips
 * mended. A number becomes `few` (under five) or `many`, a price `money` and a time of day `clock`.
 */
export function wordsOf(text: string): string[] {
  const plain = REWRITES.reduce(
    (sofar, [pattern, words]) => sofar.replace(pattern, words),
    searchKey(text.replaceAll('\n', '. ')),
  );
  return (plain.match(/\p{L}+|[.,]/gu) ?? []).map(respell);
}
