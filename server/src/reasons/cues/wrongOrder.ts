import {phrases} from '../phrases';
import type {Cues} from '../phrases';

export const wrongOrder: Cues = {
  harmless: phrases`
    (nothing|anything|something|what is|what was|went|go|goes|gone|get me|taste|tasted|tastes) wrong
    (spelled|spelt|spell|got|pronounced|said|wrote) my name wrong|name (BE )?(spelled |spelt )?wrong
    wrong (name|temp|temperature|price|amount|change|time|way|foot|side|with|place|address|branch|shop|location|day|[size|sized] lid)
    (i|we) [accidentally] (forgot|ordered the wrong|picked the wrong|chose the wrong|tapped the wrong|selected the wrong)|my [own] (mistake|fault)
    (forgot|forgotten|forget|missing|left out|without) [to] [give|put|add|include] [me|us] [a|an|the|my|any] SUNDRY|SUNDRY [BE] (missing|forgotten)
    missing (my|the) (bus|train|tram|meeting)|(never|not) (got|get|receive|received) (a|an|any|so much as a) (SUNDRY|hello|smile|apology|thank|thanks|greeting|sorry|refund|receipt|notification|reply)
    instead of (\w+ing|clock|many|few|the (promised|usual|many|few))|(elsewhere|next door|somewhere else|at home|across the (road|street)) instead
    (points|stamps?|receipt|loyalty \w+) [BE] missing|forgot (how to|to smile|their manners|her manners|his manners)
    (temperature|temp|texture|flavour|taste|price|time|foam|ratio) BE [all] VERY* wrong|wrong (stars?|rating|button)|by mistake|mistake (to|coming)
    if i [had] wanted (\w+ ){1,9}ASKED|missing (its|that|the usual|any) \w+
    (forgot|forget|forgotten) (about me|about us|i|we|that|it ,|it \.)|(i|we) (was|were) wrong|forget it
  `,
  certain: phrases`
    not (even |at all |quite |exactly )?(what|the \w+( that)?|as|how|the way) [i|we|was] [had] ASKED
    ASKED ~ (tea|chai|matcha|item\d+) ~~ GOT ~ coffee
    not (my|our) (order|DRINK|FOOD)|not mine|(someone|somebody) elses?(?= (order|DRINK|FOOD|name|cup|bag))|(someone|somebody) elses|(another|other|different) (customers|persons) (order|DRINK)
    (gave|given|handed|went) ~ to (someone|somebody|another|the wrong)
    (never|not) [even] (got|get|receive|received|given|give me|include|add|added|put) [in] [my|the|our|a|any] [extra|second|other] (DRINK|FOOD|EXTRA|order|item)(?! (until|till|for))
    (FOOD|EXTRA|item|second \w+) [i paid for|i ordered|we ordered|i added] (never (came|arrived|showed|turned up|made it)|BE not (there|included|added|in the (bag|box|order))|BE nowhere)
    ASKED (\w+ ){0,4}(no|without|unsweetened|sugar free|dairy free|plain|black) ~~ (anyway|still|regardless|GOT|had|has|full of|loaded|covered|there was|there is|there it was|sweetened)
    ASKED [for] (\w+ ){0,4}(EXTRA|FOOD) ~~ (none|there was not any|not get (it|any|few)|never got it|came without|not in there|not there)
    (no|without|without the|without my) [extra] (EXTRA|FOOD) ~~ (ASKED|paid)(?! (it|that|to|sorry))|no (FOOD) in
    (ASKED|order was) [for] (\w+ ){1,3}[,] not [a|an] (DRINK|FOOD|EXTRA|SIZE|iced)
    (was|were) [clearly|definitely] not (decaf|oat|soy|almond|vegan|dairy free|gluten free|sugar free)
    (not|never|nobody) (read|reads|follow|followed|check|checked) (the|my) (order|notes?|instructions?|ticket|requests?)
    (not|never) (\w+ ){0,2}(get|gets|got) (\w+ ){1,3}right|where (is|was|are) (my|the) [extra] (FOOD|EXTRA)
    (this|that|it) (is|was) not [a|an] (DRINK|EXTRA|SIZE) [,|\.] (it|this|that) (is|was) [a|an] (DRINK|EXTRA|SIZE)|(EXTRA|SIZE) means [no] (EXTRA|SIZE)
    (did not|never) (order|ordered|ask for|asked for|want) (this|that|it|any|EXTRA)|(EXTRA|DRINK|FOOD|something) [that] i (did not|never) (order|ordered|ask|asked|want)|without (telling|asking|checking)
    ASKED [for] [a|an] (decaf|oat|soy|almond|iced|vegan) (\S+ ){0,12}(was|is) not (\.|,)
    (came|arrived|made|served) (with|without) (\w+ ){0,2}EXTRA ~~ (i|we) [had] ASKED|(should have been|supposed to be|meant to be) [a|an] (SIZE|EXTRA|DRINK|iced)
    (no|zero|without) (caramel|vanilla|hazelnut|syrup|marshmallows|cream|cheese|ham|butter|jam) (in|on|with) (my|the|it)|(meat|ham|bacon|chicken|egg|cheese|dairy|nuts|sugar) (in|on) (my|the) (veggie|vegetarian|vegan|\w+ free|unsweetened)
    my (DRINK|FOOD) (turned out to be|was actually|was in fact|came as|became) (a|an)|no (EXTRA|FOOD) (\S+ ){0,12}paid for
    no (sign|trace) of (the|my|any) (FOOD|EXTRA)|(pity|shame|except|too bad|problem is|only) [,] (i|we) [had] (ordered|asked for|wanted) (a|an)
  `,
  faults: phrases`
    wrong|wrongly|incorrect|incorrectly|mistake|mistakes|mislabell?ed|swapped|substituted|switched my|instead|rather than (DRINK|EXTRA|SIZE)
    mix up|mixup|mixed up|mixing up|muddled|(mixed|messed|screwed|mess|messing|cocked) (up (my|the|our)|(my|the|our) (orders?|DRINK) up)|order ~ messed up|botched
    missing|forgot|forgotten|forget|forgets|forgetting|omitted|incomplete|(left|leave) (out|off) (the|my)|(missed|skipped) (the|my|an?) [extra] (EXTRA|FOOD|item)|(EXTRA|FOOD) BE left (out|off)|left ~ (EXTRA|FOOD) (out|off)(?! (on|for|too))
    (only|just) (got|received|gave me|gave us|given) (few|half)|(got|received) only (few|half)|only few ~ (in the bag|came|arrived)|few (DRINK|FOOD|item) short
    (ignored|ignore|ignores|ignoring|disregarded) (my|the) [\w+] (notes?|requests?|instructions?|customi[sz]ations?)|(notes?|requests?|instructions?) (\w+ ){0,5}ignored
    different (DRINK|FOOD|order|milk|size|item|syrup|thing)|different (from|to|than) what|something (else entirely|completely different|different)|GOT [me] something else
    (dairy|cows|regular|whole|normal|real) milk ~~ (lactose|allergic|allergy|vegan|intolerant)|(lactose|allergic|allergy|vegan|intolerant) ~~ (dairy|(cows|regular|whole|normal|real) milk)
    (EXTRA|SIZE|iced|DRINK) (\w+ ){0,3}[,] (even though|although|though|when|despite|but) [i|we] [had|clearly|specifically|definitely] (asked for|asking for|requested|requesting|specified|selected|said no|ordered [a|an] (EXTRA|SIZE|DRINK|iced|hot|it without))
  `,
  virtues: phrases`
    (right|correct) (order|DRINK|FOOD|milk|size|syrup|item)|correct
  `,
  hints: phrases`
    (id|i had|but i|when i|though i) ordered|(ordered|paid for) (few|many)(?! minutes)|asked for|requested|specified|specifically|selected|instructions?|notes?|label|sticker|oat|soy|soya|almond|dairy|cows|decaf|lactose|allergy|allergic|(put|added) EXTRA|swap|substitute|substitution|mystery|whose|instead|note said|special request|customi[sz]\w+|accuracy|accurate|mixed|confused|not mine|the opposite|(DRINK|FOOD|EXTRA) is not (a |an )?(DRINK|FOOD|EXTRA)|(gave|handed|got|given) (\w+ ){0,3}\w+s (DRINK|order)|(handed|given|gave) [me] (a|an) (\w+ )?(DRINK|FOOD)
  `,
};

const REQUEST = phrases`
  ASKED (?<wanted>(\w+ ){1,7}?)((,|\.|and|but|yet|only|they|i|he|she|we|was|were|it|this|what|somehow|still|then|you) )*(GOT|it (was|is|had|has)|this is|turned out|clearly|definitely|cup says) (?<came>(\w+ ){0,5}\w+)
`;
const RECEIPT = phrases`
  (GOT|had|did) (?<came>(\w+ ){1,6}?)((,|\.|but|when|though|i|id|we|had) )+ASKED (?<wanted>(\w+ ){0,5}\w+)
`;
const KINDS = [
  phrases`DRINK|FOOD`,
  phrases`EXTRA|whole|regular|normal|black|plain`,
  phrases`SIZE|few|many`,
  phrases`iced|hot`,
];
const VAGUE = /^(drinks?|coffees?|food|milk|foam|ice|many)$/;

/** Whether a text says that one thing was ordered and another of its kind came: "asked for oat, got soy". */
export function gotSomethingElse(text: string): boolean {
  return [...text.matchAll(REQUEST), ...text.matchAll(RECEIPT)].some(
    ({groups = {}}) =>
      KINDS.some(kind => {
        const [wanted = [], came = []] = [groups.wanted, groups.came].map(
          (words): string[] => ` ${words} `.match(kind) ?? [],
        );
        return (
          wanted.some(word => !/^(drinks?|food)$/.test(word)) &&
          came.some(
            word =>
              !VAGUE.test(word) &&
              !wanted.some(one => one.startsWith(word) || word.startsWith(one)),
          )
        );
      }),
  );
}
