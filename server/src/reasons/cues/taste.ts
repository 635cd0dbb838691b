import {phrases} from '../phrases';
import type {Cues} from '../phrases';

export const taste: Cues = {
  harmless: phrases`
    (burnt|burned|scorched) (the roof of |off )?(my|your|his|her|the) [whole] (tongue|mouth|lips?|throat|hands?|fingers?)|(burnt|burned) (me|myself|out)
    (bitter|bitterly) (cold|wind|morning|weather)|(sour|bitter|nasty|salty|dry|flat) (face|faced|look|mood|attitude|tone|comments?|remarks?|staff|barista|woman|man)
    (soggy|weak|thin|nasty|gross|greasy|flat|mushy|oily) [little] [paper|cardboard|plastic] HOLDER
    (HOLDER|staff|baristas?|cashier|he|she|service|attitude|behaviou?r|toilets?|bathrooms?|restrooms?|tables?|floors?|wifi|signal|prices?|wait) [had] [BE|went|got|gone|turned|goes|go] VERY* [all] (soggy|weak|thin|sour|bitter|nasty|gross|disgusting|vile|greasy|mushy|foul|salty|dry|off)
    (disgusting|gross|vile|nasty|foul) (service|attitude|behaviou?r|toilets?|bathrooms?|tables?|prices?|mood|language)
    (squashed|crushed|squished) flat|taste in music|dry clean\w*|(bad|sour|bitter) taste in my mouth
    (cold|lukewarm|tepid) (DRINK is |and )VERY* (gross|disgusting|undrinkable|horrible|awful|nasty)
    (DRINK|FOOD) BE VERY* (awful|terrible|horrible|bad|poor) value|NOT VERY* (nice|good|great) (to|about|with|when|enough|value|service|for the (price|money))
    paint dry|no (complaints?|problems?|issues?) (about|with|on) [the] (taste|flavour)|not fault the (taste|flavour)
    (hot|scalding|boiling|tongue) ~~ (undrinkable|not taste \w+)|undrinkable for
    too rich for|(bag|kilo|pound) of (beans|coffee)|(no|without) (foam|froth|syrup|sugar|ice)(?<=ASKED (\w+ ){1,4}\w+)
  `,
  certain: phrases`
    (taste|tasted|tastes|tasting|(DRINK|FOOD|milk|it) (smelled|smelt|smells)) VERY* [more] (like|of) (?!heaven|a dream|it should|home|real|proper|christmas|autumn|summer)\w+
    (not|never|barely|hardly) [even|really|quite] (taste|tasted|tastes)(?! VERY* (bad|burnt|bitter|sour|stale|weak|watery|off|awful))
    not ~ (strong|sweet|creamy|frothy|foamy|fresh|chocolatey|spicy) enough
    (DRINK|FOOD|taste|flavour|beans|roast|blend|foam|quality) [itself|here|today] [just] BE [just|really] not VERY* [that|as|the] (good|great|nice|best|same|pleasant|for me|to my (taste|liking)|up to)
    not (like|enjoy|love|a fan of|keen on) (the|my|this|your) [new] (taste|flavour|beans|roast|blend|recipe|DRINK|FOOD)
    (could|can) not [even] finish|(poured|tipped|pour|threw|chucked|tossed) (it|mine|most of it|half) (out|away|down|in the)
    not enough (coffee|espresso|flavour|foam|froth|syrup|chocolate|spice)
    not the (best|nicest|greatest|freshest|tastiest) (DRINK|FOOD|cup)|no (microfoam|spice|kick|body|depth|strength)|where (is|was) the (coffee|espresso|flavour)
    not a VERY* (nice|good|great|pleasant|decent) [cup of] (DRINK|FOOD)
  `,
  faults: phrases`
    bitter|bitterness|burnt|burned|scorched|charred|ashy|acrid|sour|acidic|astringent|harsh|metallic|soapy|chemical|salty
    weak|weaker|weakest|watery|watered|diluted|dishwater|bland|insipid|tasteless|flavourless|aftertaste|(brown|dish|dirty|coloured|colored|flavou?red) water
    stale|dry|dried out|soggy|greasy|oily|rubbery|chewy|doughy|raw|mouldy|moldy|rancid|curdled|spoiled|spoilt|expired|gone off|rock hard|hard as|day old|days old|yesterdays
    grainy|gritty|chalky|lumpy|lumps|clumpy|clumps|powdery|sludge|muddy|grounds|grinds|unmixed
    (over|under)(cooked|baked|extracted|roasted|done|steeped|sweet|sweetened|brewed)|stewed
    disgusting|gross|vile|nasty|foul|revolting|undrinkable|inedible|sickly|cloying|syrupy|artificial|sugar bomb|overpowering|overpowered
    (too|overly|way|insanely|ridiculously|sickeningly|disgustingly) (sweet|sugary|strong|milky|foamy|frothy|rich|dark|thick|spicy|creamy|mild)|(DRINK|FOOD|it) BE (so|a bit|a little) (sweet|sugary|milky)
    too much (milk|foam|froth|syrup|sugar|water|cinnamon|vanilla|caramel|chocolate|sweetener)|(?<!for )(all|just|mostly|basically|only) [hot|warm] (milk|foam|froth|water|sugar|syrup)
    (taste|tasted|tastes|tasting|flavour|smelled|smelt|quality) [BE] VERY* (bad|awful|terrible|horrible|horrid|off|odd|weird|funny|funky|strange|wrong|old|cheap|flat|meh|poor|dreadful|unpleasant|worse|different|fake|lacking|mediocre|disappointing)
    (bad|awful|terrible|horrible|horrid|odd|weird|funny|funky|strange|poor|dreadful|unpleasant|worst|mediocre|very average|rubbish|crap|lousy|disappointing|off) [tasting|quality] (taste|tasting|flavour|smell|texture|quality|beans|DRINK|FOOD)(?! (shop|place|house|cups?|lids?|experience))
    (DRINK|FOOD|EXTRA|beans|roast|blend) [itself|here|today] [had] BE VERY* (bad|awful|terrible|horrible|horrid|off|odd|weird|old|hard|tough|thin|flat|meh|poor|dreadful|mediocre|rubbish|crap|lousy|disappointing|average|grim|worse|split)
    milk [had] (split|turned|separated)|(be|been) (stronger|sweeter|fresher|tastier)
    ashtray|ash|charcoal|tar|mud|dirt|battery acid|vinegar|vinegary|petrol|gasoline|(motor|engine) oil|sawdust|cough (syrup|medicine)|(pond|puddle|ditch|sugar|bean) water|lawn|gnats|swill|bleach|cigarettes?|paint (stripper|thinner)|hockey puck|brick|unpalatable|unappeti[sz]ing|gag|gagged|spat
    like (drinking|eating|licking|chewing|biting)|like [wet] (cardboard|rubber|plastic|sand|soap|water|a rock|concrete)|so (sweet|sugary|strong) (my|i|it|that)|teeth (hurt|ache)|toothache|diabetes
    (milk|beans) BE (scalded|boiled)|scalded milk|(pulled|made|steamed|brewed|extracted) (badly|poorly)|(badly|poorly) (pulled|made|steamed|brewed|extracted)|(DRINK|FOOD|quality|beans) ~ (downhill|slipped|declined|dropped)|(been|drinking) (hot|warm) (water|milk)
    (strange|weird|odd|funny|horrible|nasty|awful|unpleasant|bad) \w+ (taste|flavour)|tannic|tangy|perfumey|medicinal|plasticky|fishy|eggy|musty|stodgy|claggy|slimy|gloopy|flavoured (milk|water)|(hint|whiff|rumour|memory) of coffee|(milk|water) with (a|some)|no oomph
  `,
  virtues: phrases`
    tasty|delicious|fresh|flavour|flavourful|flavorful|taste|crema|drinkable|edible|smooth
  `,
  hints: phrases`
    taste|tasted|tastes|tasting|taste buds|flavour|aroma|(DRINK|FOOD) ~ (weird|strange|odd|awful|terrible|horrible|dreadful|unpleasant|bad|poor|rough|dire|wince|sick|queasy|lacked|lacking|let ?down|disappointment|shocking|atrocious|abysmal|sucks|sucked|trash|garbage|mid|subpar)|fermented|not (even )?(drink|eat|stomach) it|(DRINK|FOOD) (is|was) not(?= $)|(DRINK|FOOD|it) (is|was) (more |just )?like|yuck|yuk|ew|(NOT|hardly any|barely any|not much) (\w+ ){0,2}(chocolate|cocoa|coffee|espresso|filling|spice) in|(NOT|never) (\w+ ){0,3}(nice|good|great|decent|proper|enjoyable) (cup of )?(DRINK|FOOD)|(sad|sorry|pathetic|meh) (\w+ ){0,3}(DRINK|FOOD)|(learn|know) (how )?to (make|steam|pull|brew)|grinder|descale|dial\w*|ratio|balance|unbalanced|consistency|inconsistent|wilted|crust|texture|beans|roast|blend|recipe|instant|vending|(gas|petrol) station|sweet|sweeter|sweetness|strong|stronger|strength|sharp|tang|tangy|acid|foam|froth|bubbles|water|milky|thick|dense|tough|teeth|tooth|dentist|drain|sink|in the bin|binned|had better|grassy|earthy|whisked|stirred|lifeless|boring|dull|underwhelming|forgettable|uninspiring|sip|quality|chew|swallow|stomach|baked|better (DRINK )?at home
  `,
};
