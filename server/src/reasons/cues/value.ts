import {phrases} from '../phrases';
import type {Cues} from '../phrases';

export const value: Cues = {
  harmless: phrases`
    (prices?|pricing|cost|value) BE VERY* (fair|fine|good|great|ok|okay|reasonable|right|decent|low|cheap|not VERY* (bad|high))
    (good|great|decent|fine|ok|okay|not bad) for (the|that) (price|money)|(?<!NOT (\w+ )?)worth (the|every) (price|money|penny|cent|cost)
    worth (the|a) (wait|trip|walk|queue|hassle|detour|visit|try|drive)|money back
    (shop|cafe|place|room|space|tables?|seating|text|font|lid|area|store) BE VERY* (small|tiny|half empty)|(small|tiny) (shop|cafe|place|room|space|tables?|bit|thing|issue|wait|queue|hole|crack|leak|complaint)
    (leaked|spilled|spilt|leaking) ~~ half (empty|full|gone)|steep (stairs|steps|hill)|(to|not|it) steep|in charge|charge my (phone|laptop)|oh dear|cost me (my|many minutes|half)
    (TIME|wait|waited|queue) (\w+ ){0,5}not [even] worth it
    (box|bag|straw|sleeve|tray|carrier|holder) BE VERY* (small|tiny)
    worth (queuing|queueing|waiting)
  `,
  certain: phrases`
    PRICE for
    (for|at) (that|this|these|those|the|such) [kind of] (price|prices|money)|(for|at) PRICE ~~ (expect|expected|should|want)
    (money|dollars|bucks|quid|pounds|euros?) (\w+ ){0,4}(is|seems|feels) VERY* (much|a lot|a joke|ridiculous|crazy|insane|outrageous|absurd|mad|criminal|cheeky|excessive)
    (not|never) ~ (get|got) (much|a lot|enough) for|for what (you|i|we) (get|got|pay|paid|charge)|for what (it is|they charge)|not (\w+ ){0,2}(justify|justified|afford)
    (cup|it|DRINK) BE not [even] (full|filled)|(same|half the|twice the|double the|full) price
    should not (cost|charge|be charged|have to pay)
    not (\w+ ){0,6}moneys worth
  `,
  faults: phrases`
    expensive|overpriced|pricey|pricy|pricier|costly|steep|(too|so|bit|very|quite) dear|extortionate|extortion|exorbitant|unaffordable|greedy|gouging|stingy|skimpy|measly|meagre|meager
    rip off|ripoff|ripped off|rip offs|robbery|scam|a con|a fortune|an arm and a leg|shrinkflation|shrunk|shrank|shrinking|short changed|shortchanged|cheaper
    overcharged|overcharging|overcharge|surcharge|upcharge|double charged|charged [me|us] (twice|double|more|extra|money|too)|(charge|charges|charging) [me|you|us] (\w+ )?(extra|money|for|more|so much|too much|that much)|extra (charge|money)|money (extra|more)|hidden (fees?|charges?)|service fee
    (prices?|pricing|cost) ~ (high|higher|up|rising|risen|rose|increased?|increases|hikes?|rise|jumped|doubled|ridiculous|crazy|insane|outrageous|absurd|a joke|too much|silly|shocking|out of control|creeping)
    (high|higher|ridiculous|crazy|insane|outrageous|absurd|silly|premium|airport|rising|raised|raising|increased|shocking) [the|your|their] (prices?|pricing|cost)
    (cost|costs|costing|paid|pay|paying) VERY* (much|more|a lot|double|over the odds)|costs? extra|too much (money|for)|(poor|bad|terrible|awful|worst|rubbish|low) value|waste of [my|good] money|(wasted|wasting) [my] money|money (wasted|down the drain)|lot of money
    tiny|minuscule|miniscule|thimble|smaller|(too|so|very|ridiculously|really|pretty|quite) small|small (portions?|servings?|for)|(portions?|servings?|sizes?) ~ small|(few|many) (sips|bites|mouthfuls) and
    half (empty|full|filled|a cup|ice|foam)|(thirds|quarters) full|under ?filled|(mostly|all|nothing but|mainly) ice|more ice than|too much ice
    mortgage|remortgage|(a|bank) loan|kidney|my (wallet|bank (account|balance)|purse)|break(s|ing)? the bank|eye ?watering|eye watering|sticker shock|made of (gold|money)|gold plated|liquid gold|through the (nose|roof)|cash grab|money grab\w*|nickel and dim\w+|fleeced|fleecing|robbed|mugged|swindle|cheated|priced out
    (gone|finished|over|done) in [about|like] (few|a few|many) (sips|gulps|bites|mouthfuls)|(barely|hardly|no) (bigger|larger)|same size as|used to (be|cost) PRICE|PRICE now|now PRICE|put (the|your|their) prices|(sample|kids?|childs?|doll|dolls|shot glass) sized?
    top dollar|too rich for|(pay|paying|paid) a premium|could (buy|have bought|get|have had|have got) (\w+ ){1,7}for (that|the same|less|this|the price|half)|(pretty|small) (penny|fortune)|(hefty|steep|big) (price|bill)|price tag|for less (money|elsewhere|next door|down the)
    (third|quarter|inch) (empty|short|missing|from the top)|(when|used to) (\w+ ){1,2}(affordable|cheap|reasonable)
    adds? up
    (nearly|almost|over|a whopping) PRICE
  `,
  virtues: phrases`
    worth|(good |great |much )?value|cheap|affordable|(fair|reasonable) prices?|moneys worth
  `,
  hints: phrases`
    PRICE|price|prices|priced|pricing|cost|costs|charge|charges|charged|charging|fee|fees|pay|paying|spend|spending|budget|bill|cents|pence|portions?|bigger|bang for|save|tip
  `,
};
