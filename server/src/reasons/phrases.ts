/**
 * Phrases are regular expressions over the words that `wordsOf` gives, with these additions:
 * `[a|b]` is an optional word, `~` is up to three words of the same clause, none of them a
 * negation, `~~` is up to nine words or stops of any kind, and CAPITALS name a class below.
 */
const CLASSES: Record<string, string> = {
  NOT: 'not|no|never|without|hardly|barely|zero|nor|neither|nothing|nobody|none|less than|far from|anything but|nowhere near|lack of|lacks|lacked|lacking',
  BE: 'was|were|is|are|been|be|seemed|seems|seem|felt|feels|looked|looks|came|arrived|sounded|acted|came across as',
  VERY: 'very|really|so|too|quite|pretty|super|way|far|a bit|a little|a tad|bit|kinda|kind of|sort of|slightly|rather|just|also|always|still|already|again|somewhat|fairly|much|\\w{3,}ly',
  STAFF:
    'staff|baristas?|servers?|cashiers?|employees?|workers?|waiters?|waitress|manager|team|crew|guy|girl|lady|woman|man|lad|bloke|dude|person|people|he|she|they|service',
  DRINK:
    'drinks?|cuppa|coffees?|lattes?|cappuccinos?|capp?|espressos?|americanos?|mochas?|macchiato|cortado|flatwhite|piccolo|ristretto|filter|drip|brew|pour over|teas?|chai|matcha|cocoa|frappe|frappuccino|smoothie|juice|shake|lemonade|beverage|item\\d+',
  FOOD: 'food|croissants?|muffins?|cookies?|brownies?|\\w*cakes?|pastry|pastries|sandwich|sandwiches|toasties?|toast|panini|bagels?|scones?|buns?|rolls?|wraps?|bread|loaf|donuts?|doughnuts?|danish|biscuits?|flapjack|waffles?|soup|quiche|porridge|pie|tart|salad',
  EXTRA:
    'oat|oatmilk|soy|soya|almond|coconut|dairy|cows?|milk|skim|skimmed|skinny|whole milk|full fat|decaf|caffeine|caffeinated|syrup|vanilla|caramel|hazelnut|sugars?|sweetener|honey|shots?|cream|whip|whipped|cinnamon|marshmallows|sprinkles|toppings?|drizzle|butter|jam|cheese|ham|bacon|sauce|nuts|ice|foam|lemon',
  SIZE: 'small|medium|large|regular|single|double|triple|grande|venti|tall',
  HOLDER:
    'lids?|cups?|bags?|box|boxes|straws?|sleeves?|trays?|carriers?|holders?|containers?|packaging|wrappers?|wrapping|cartons?|seal|seam',
  SUNDRY:
    'lids?|straws?|sleeves?|trays?|carriers?|holders?|bags?|napkins?|serviettes?|stirrers?|stoppers?|spoons?|forks?|cutlery',
  PRICE:
    'money|(many|few) (dollars?|bucks|quid|pounds?|euros?)|(a|an) (tenner|fiver|dollar|pound|euro|quid)',
  TIME: 'many (plus |more |whole |extra |full )?minutes|(an|half|few|many) hours?|ages|an age|forever|eternity',
  ASKED:
    'asked|asking|ask|ordered|order|ordering|preordered|requested|requesting|wanted|selected|chose|specified|ticked|clicked|tapped|picked|wrote|paid for|paid extra for|paying for|charged (extra )?for|said|says|told|supposed to be|meant to be|should have been',
  GOT: 'got|get|getting|received|given|gave|giving|handed|served|sent|came with|came|arrived|ended up with|left with|walked (out|away) with|came away with|picked up|brought|used|made|put|added',
  NICE: 'friendly|polite|nice|kind|helpful|pleasant|welcoming|courteous|attentive|professional|apologetic|respectful|patient|cheerful|interested|warm|civil|approachable|accommodating',
};

const GAP = '(?:(?!(?:NOT|but) )\\w+ ){0,3}?';

function expand(phrase: string): string {
  return phrase
    .replaceAll('~~ ', '(?:\\S+ ){0,9}?')
    .replaceAll('~ ', GAP)
    .replaceAll('VERY* ', '(?:VERY ){0,4}')
    .replace(/\b[A-Z]{2,}\b/g, name => `(?:${CLASSES[name]})`)
    .replace(/\[([^\]]+)\] /g, '(?:(?:$1) )?')
    .replace(/\((?!\?)/g, '(?:');
}

/** Finds any of the phrases, one to a line, as whole words in a text that has a space at each end. */
export function phrases(lines: TemplateStringsArray): RegExp {
  const all = lines.raw
    .join('')
    .trim()
    .split(/\s*\n\s*/);
  return new RegExp(`(?<= )(?:${all.map(expand).join('|')})(?= )`, 'g');
}

/** The ways in which customers speak of one reason. */
export interface Cues {
  /** What only looks like it, such as "a cold morning". It is taken out first. */
  harmless: RegExp;
  /** Complaints whatever stands before them. */
  certain: RegExp;
  /** Complaints unless they are denied: "not bitter". */
  faults: RegExp;
  /** Praise, and so complaints only where denied or wished for: "not hot". */
  virtues: RegExp;
  /** Words that only touch on it. They decide where a comment has no plain complaint. */
  hints: RegExp;
}
