import {phrases} from './phrases';

/** A negation reaches a word across these, as in "did not have to wait" and "not bitter or burnt". */
const DENIAL = phrases`
  NOT ((VERY|BE|a|an|the|any|at|all|that|even|ever|have|had|has|to|of|it|me|us|my|i|they|in|as|one|few|single|drop|big|long|real|more|need|needed|keep|kept|made|make|left|get|got|go|feel|find|found|think|say|call|what|you|youd|id|would|taste|tasted|tasting|mind|served|being|least|remotely|near|problems?|issues?|complaints?|complain|complaining|fault|with|about|\w+ or) ){0,6}cue
`;

/** "Never been so cold" and "could not be slower" deny nothing. */
const EMPHASIS = phrases`
  never ~ (so|such|this|that|more) [a|an] cue
  (could|can) not [have] (be|been) [any] more cue
  not (only|just) ~ cue
  (no need|no reason|no excuse|should not( have)?|not (need|expect)) (to|for|be) ~ cue(?<!no need to cue)
`;

const WISH = phrases`
  (could|should|needs? to|ought to|try|try to|learn to|please|hurt to|nothing to|kill (you|them|her|him|the staff) to) [at least] [have] [be|been|being] [a] [bit|little|lot] [more] cue
  (wish|if only|expected|expecting|supposed to|meant to|hoped|hoping|would like|would have liked|would prefer|would be nice if|could do with|could use|needs?|needed) (\w+ ){0,5}cue
  used to (be|taste) [so|much] cue
`;

const REACH = 120;

const leadsUp = (pattern: RegExp, before: string): boolean =>
  `${before.slice(-REACH)}cue `.search(pattern) >= 0;

/** Whether the words that come next are denied by those `before` them. */
export const isDenied = (before: string): boolean =>
  leadsUp(DENIAL, before) && !leadsUp(EMPHASIS, before);

export const isWishedFor = (before: string): boolean => leadsUp(WISH, before);

const PRAISE_OR_OTHER_MATTER = phrases`
  (?<!(NOT|used to|wish|would|could|should|if) (\w+ ){0,4})(good(?! (many|few|while))|great|lovely|nice|nicely|fine|ok|okay|alright|decent|perfect|perfectly|excellent|amazing|brilliant|fantastic|wonderful|superb|delicious|tasty|love|loved|enjoyed|spot on|fair|reasonable|reasonably|friendly|polite|helpful|quick|quickly|fast|speedy|correct|sturdy|apologised|apologetic|straight away|ready on time|STAFF BE VERY* (sweet|kind))
  no (complaints?|problems?|issues?)|not (fault|complain)|for once|my [own] (fault|mistake)|by (mistake|accident)
  music|loud|noisy|noise|seats?|seating|sit|chairs?|tables?|toilets?|bathrooms?|restrooms?|floors?|wifi|wi fi|parking|park|decor|lighting|crowded|sockets?|outlets?|dogs?|loyalty|stamps?|points|login|log in|password|crash\w*|glitch\w*|notifications?|opening|closed|closes|closing|menu|options|selection|choice|sold out|bring back|card (machine|reader)|stars?|signs?|signage
`;

/** Whether a clause is praise, or about something for which there is no reason, such as the music. */
export const isBesideThePoint = (clause: string): boolean =>
  clause.search(PRAISE_OR_OTHER_MATTER) >= 0;
