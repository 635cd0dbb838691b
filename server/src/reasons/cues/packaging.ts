import {phrases} from '../phrases';
import type {Cues} from '../phrases';

export const packaging: Cues = {
  harmless: phrases`
    (nice|lovely|great|good|cute|beautiful|pretty|sturdy|neat|love the|like the|loved the) [new] packaging|packaging BE VERY* (nice|lovely|great|good|cute|fine|ok|okay|sturdy|secure|perfect|neat)
    (i|we) [accidentally] (spilled|spilt|dropped|knocked)(?! ~~ (lid|cup))|(roof|ceiling|toilet|tap|sink|machine) ~ (leak|leaks|leaking|leaked|broken|broke)|tea bags?
    (bad|terrible|awful|horrible|worst|poor|weak|cheap|thin|rubbish) cups? of|(bins?|trash|rubbish) ~ overflowing|overflowing (bins?|trash)|ripped off|(soaked|drenched) (in|by|from) the rain
    (?<!(leaking|leaky|dripping|soggy|sticky) )(bag|cups?) of(?= (\w+ )?(DRINK|beans|milk|water))(?! (\w+ ){1,3}(leaked|spilled))
  `,
  certain: phrases`
    HOLDER (\w+ ){0,2}(not|never|barely|hardly) (\w+ ){0,2}(on|fit|fits|fitting|fitted|close|closed|shut|seal|sealed|secure|secured|tight|attached|stay|hold|recyclable|compostable|pressed|click|clicked|snapped|sturdy)
    (not|never) (\w+ ){0,2}(put|close|secure|press|seal|fit|check) (the|a|my) HOLDER
    (no|without|forgot|forgotten|missing|out of|not (get|give|given|include|provide|offer)|never (got|gave)|needs?|needed|use) [to] [give|put|add|include] [me|us] [a|an|the|my|any] [cup|drinks?|paper] (?<!out of (the|my) )SUNDRY(?! (needed|problems?|issues?))|SUNDRY [BE] (missing|forgotten)
    too hot to (hold|carry|touch)|(burnt|burned|burning|burn) my (hands?|fingers)
    (no|without a) box
  `,
  faults: phrases`
    leak|leaks|leaked|leaking|leaky|leakage|spill|spills|spilled|spilt|spilling|spillage|dripped|dripping|drips|dribbled|dribbles|dribbling|seeped|seeping|sloshed|sloshing|splashed|overflowed|overflowing|overfilled|over filled|too full|to the brim
    packaging|squashed|squished|crushed|smushed|smashed|flattened|flimsy|soaked|drenched|unsealed|styrofoam|polystyrene
    HOLDER ~ (loose|broke|broken|cracked|crack|split|ripped|tore|torn|burst|collapsed|collapses|collapsing|dented|damaged|crumpled|bent|soggy|mush|mushy|sticky|wet|dirty|greasy|stained|hole|(came|comes|coming|fell|falls|falling|popped|pops|popping|flew|slid|half|was) (off|apart|open)|gave way|gave out|dissolved|dissolves|disintegrated|disintegrates|useless|rubbish|terrible|awful|thin|weak|cheap|suck|sucks)(?<! of (\w+ ){1,3}\w+)
    (loose|broken|cracked|split|ripped|torn|dented|damaged|crumpled|soggy|sticky|wet|dirty|greasy|useless|rubbish|terrible|awful|bad|thin|weak|cheap|wrong|wrong size|ill fitting|better|stronger|sturdier|hate the|hate) [little] [paper|cardboard|plastic|takeaway] HOLDER|paper straws?
    (hole|crack|tear) in (the|my)|(all over|down) (my|the) (\w+ )?(hands?|car|seat|bag|shirt|coat|jacket|dress|trousers|pants|jeans|clothes|lap|desk|sleeve|arm|side|sides|outside|cup|lid|front|top)|all over (me|myself)
    (badly|poorly|carelessly|loosely) (packed|packaged|wrapped|sealed|bagged)|(packed|packaged|wrapped|sealed) VERY* (badly|poorly|carelessly)|upside down|(much|excessive|unnecessary|single use|wasteful|of) plastic|plastic waste
    (wearing|wore|wear) (it|most|half|my (DRINK)|more)|(DRINK|it|half) [was|ended up] (in|on) (the|my) (bag|lap|shirt|shoes|car seat|cup holder|tray) than|(half|most) (\w+ ){0,3}(was|ended up) (in|on) (the|my) (bag|lap|shirt|shoes|floor|pavement|bottom|tray|carrier|saucer|lid|sleeve|footwell|cup holder)|puddle(?! water)|swimming in (DRINK)|slopped|slopping|oozing|oozed|exploded|tipped over|fell over|toppled|sticky (hands|fingers|mess)|(stained|ruined) my (shirt|coat|jacket|dress|trousers|top|bag|jeans|blouse|suit)
    (bottom|top|handles?|cap|cover) ~ (fell|came|popped|flew|dropped|snapped|broke|ripped|tore|gave) (out|off|way)|(arrived|came|was) in (pieces|bits|crumbs)|stuck to the [paper] (bag|box|lid|wrapper|paper|napkin)|fell (through|apart)
    HOLDER ~ (soft|limp|floppy|failed|fails|buckled|warped|melted)(?<! of (\w+ ){1,3}\w+)
    (pile|bag|box) of crumbs|flat as a pancake|sat on(?= (it|,|\.|by))
    HOLDER BE VERY* (covered|coated|small)(?<!cups? (\w+ ){1,4}small)|smeared|(outside|side|sides) of the cup
  `,
  virtues: phrases`
    sealed|recyclable|compostable|(eco|environmentally) friendly|(well|properly) (packed|packaged|wrapped)|wrapped
  `,
  hints: phrases`
    lids?|cups(?! of)|cup BE|crumple\w*|(paper|plastic|takeaway|new) cup|bags?|box|straws?|sleeves?|trays?|carriers?|holders?|containers?|wrappers?|napkins?|plastic|packed (it|in|with the)|packing|wrapped|carry|carrying|rim|seam|recycle|recycling|landfill|sticky|stain|stains|dry clean\w*
  `,
};
