import {phrases} from '../phrases';
import type {Cues} from '../phrases';

export const manner: Cues = {
  harmless: phrases`
    (ignored|ignore|ignores|ignoring) (my|the) [\w+] (notes?|requests?|instructions?|customi[sz]ations?)|(notes?|requests?|instructions?) (\w+ ){0,5}ignored
    (great|good|lovely|nice|positive|friendly|amazing|helpful) (attitude|tone)|(i|not to|not mean to|hate to) (mean|be rude|sound rude)
    (i|we) (do|did|would|will) not [really] (care|bother)|(i|we) (was|were|am|got|left|felt) VERY* (annoyed|irritated|grumpy|impatient|miserable|angry|bored)
    (shouted|yelled|called) [out] (my|the) (name|order|number)|service BE VERY* (awful|terrible|terribly|horribly) slow
  `,
  certain: phrases`
    NOT ((?!and |but |with |just )\w+ ){0,4}(hello|hi|greeting|greet|greeted|smile|smiled|smiles|smiling|thank you|apology|apologies|apologise|apologised|eye contact|acknowledge|acknowledged|acknowledgement|acknowledgment|manners|courtesy|respect|good morning|goodbye|look up|looked up|look at (me|us)|looked at (me|us)|a word)
    NOT [even] [say|said|a|so much as a] (sorry|please or)|NOT [even] (say|said|a) thanks
    STAFF (\w+ ){0,5}(not|never|less than|far from) VERY* [that|the|at all|the most] (NICE|friendliest|nicest|happy)
    (staff|baristas?|cashier|service) BE not VERY* (good|great|the best)
    (not|nobody) [seem|seemed|seems] [to] [even|really|have] (care|cared|cares|give a \w+|listen|listened)|not be (bothered|arsed)
    (smile|hello|thank you|apology|manners|courtesy|greeting) (\w+ ){0,3}(would|should|costs?|goes|go a long|is free|are free)
    (felt|feel|feeling) VERY* (unwelcome|stupid|rushed|judged|invisible|unwanted|dismissed|small|like (a|an|i was) [a|an] (nuisance|burden|idiot|inconvenience|bother\w*|criminal|problem|annoying|interrupting|in the way))
    (like|as if|as though) (i|we) (was|were|am) ~ (nuisance|burden|idiot|inconvenience|inconveniencing|bother\w*|stupid|invisible|annoying|interrupting|child|dirt|lying)|(like|as if|as though) it was my fault|doing (me|us) a favou?r
    could not [have] (be|been) [any] (ruder|less \w+)
    not want to (be there|be here|serve|help|know)|(like|as if|as though) (i|we) (was|were|did) not (there|exist|even)|no (warmth|people skills|customer service|patience)|rather be (anywhere|somewhere|elsewhere)
    (said|say) (hello|hi|good morning|morning|thanks|thank you) ~~ (nothing|no (reply|response|answer)|silence|blank)
    not the (friendliest|politest|warmest welcome)
  `,
  faults: phrases`
    rude|rudely|ruder|rudest|rudeness|unfriendly|impolite|unhelpful|unwelcoming|unprofessional|disrespectful|disrespected|discourteous|unkind|uncaring|unapologetic|inattentive|inconsiderate
    grumpy|surly|moody|sulky|sullen|grouchy|cranky|stroppy|snappy|snippy|snarky|snotty|snooty|snobby|snobbish|snide|sassy|sarcastic|curt|abrupt|brusque|blunt|gruff|offhand|standoffish|aloof|frosty
    dismissive|condescending|patroni[sz]ing|patroni[sz]ed|arrogant|smug|hostile|aggressive|obnoxious|judge?mental|indifferent|disinterested|uninterested|impatient|racist|sexist|creepy|jerk|attitude
    ignored|ignoring|ignore|ignores|blanked|snapped at|barked|shouted|shouting at|yelled|yelling at|swore|swearing|scoffed|sneered|smirked|scowled|scowl|scowling|glared|grunted|muttered|huffed|tutted|sighed|sighing|sigh|shrugged|shrug|argued|arguing|mocked|insulted|humiliated|belittled|lectured|scolded|accused|blamed
    roll\w* (her|his|their) eyes|eye ?roll\w*|rolled eyes|(dirty|filthy|nasty|sour) (looks?|face)|(laughed|laughing) (at|in|when)|made fun|(talked|talking|spoke|spoken) (down|over)|told [me|us] off|(brushed|cut|waved) (me|us|it) off|(short|sharp|off) with (me|us|my)|cold shoulder
    (slammed|shoved|plonked|slapped)|(threw|chucked|tossed|thrown) (\w+ ){0,3}(at (me|us)|on the counter|across)|treated (me |us )?(like|badly|poorly)|the way ~ (spoke|spoken|talked|treated)
    (on|at|with) (her|his|their) phones?|(busy|kept|just|were|was|stood|staff|baristas?) (chatting|gossiping|texting|scrolling)|(chatting|talking) (to|with|among|amongst) (each other|themselves|(her|his|their|a) (friends?|colleagues?|mates?|coworkers?))
    (staff|baristas?|servers?|cashier|employees?|manager|guy|girl|lady|woman|man|person|he|she) [(at|on|behind) the \w+|serving|who served (me|us)|today] BE VERY* (cold|mean|nasty|horrible|awful|terrible|unpleasant|miserable|annoyed|irritated|angry|bored|sour|harsh|short|vile|icy|in a (bad|foul) mood)
    (cold|colder|mean|nasty|horrible|awful|terrible|unpleasant|miserable|angry|bored|sour|icy) (staff|baristas?|servers?|cashier|manner|tone|welcome|reception|stare|comments?|remarks?|behaviou?r)|(her|his|their) tone
    (bad|poor|awful|terrible|horrible|appalling|shocking|worst|dreadful|lousy|cold|disgusting) (customer service|manners|service(?! ~~ (TIME|wait|waited|slow)))|service BE VERY* (bad|poor|awful|terrible|horrible|appalling|shocking|dreadful|cold)(?! ~~ (TIME|wait|waited|slow))
    (be|been|being) [a] [bit|little|lot] (nicer|friendlier|kinder|politer)|(learn|teach \w+( \w+)?|needs?) [some] (manners|customer service|people skills)
    wrong side of (the )?bed|bed on the wrong side|(bit|bite|biting) my head off|face like|(spoken|spoke|talked|talks|speaks|speak) to [me|us|customers|people] like|(a|the) lecture|death stare|side eye|stink eye|daggers|evils|chip on (her|his|their) shoulder|charm (school|of a)|attitudes|passive aggressive|talked back|belittling|demeaning|insulting|offensive|inappropriate|stuck up|pretentious|bitchy|huffy|huff|tut|grunt|smirk|sneer|sniggered|sniggering|snickered|snapped(?! (in|off))|embarrassed me
    looked at (me|us) (like|as if)|(hates?|hated) (her|his|their) jobs?|(turned|turning) (her|his|their) backs?|walked (off|away) (while|when|mid)
    told [me|us] to (calm|shut|go|leave|move|deal|get|take it|read)|just (laughed|stared|pointed|walked (off|away))|blank stare|refused to (help|remake|listen|apologise|fix)
    insisted (i|it was my)|called me (a|an)|unpleasant (interaction|encounter|exchange)|(a|huge|real) chore|talk(ed|ing)? about (me|us|customers)|made (me|us|my \w+) (feel|cry)(?! (sick|ill|queasy|nauseous|welcome|at home|better))|how (not )?to (treat|talk to|speak to)|no way to (treat|talk|speak)
  `,
  virtues: phrases`
    (?<!(eco|environmentally|dog|kid|child|budget|wallet|user|vegan|laptop|family) )friendly|polite|helpful|welcoming|welcome|courteous|professional|apologetic|smile|smiling|friendliness
  `,
  hints: phrases`
    staff|baristas?|servers?|cashier|employees?|manager|guy|girl|lady|woman|man|lad|bloke|person (at|on|behind|serving|who)|whoever|interaction|a (bother|nuisance|burden)|an inconvenience|smile|welcomes|greetings|kindness|warmth|friendliness|(he|she) (?!was out)\w+|customer (service|care)|hospitality|manners|tone|mood|spoke|spoken|treated|treat (customers|people)|greeting|greeted|behaviou?r|personality|charm|courtesy|respect|politeness
  `,
};
