import {phrases} from '../phrases';
import type {Cues} from '../phrases';

export const temperature: Cues = {
  harmless: phrases`
    (cold|freezing|chilly|hot|warm|boiling|cool) (day|days|morning|mornings|weather|outside|out|night|evening|winter|wind|rain|air|inside the (shop|cafe)|in (here|there|the shop|the cafe|the store))
    in the [freezing] cold|(have|had|caught) a cold (,|\.|and|so)
    (shop|cafe|place|room|store|seating|weather|aircon|air con|terrace|i|we|atmosphere|vibe|decor|music|that|which) BE VERY* [freezing] (cold|freezing|chilly|hot|boiling|warm|cool)
    (staff|baristas?|servers?|cashier|service|he|she|guy|girl|lady|woman|man|manner|attitude|greeting|welcome|tone) [at the \w+|on the \w+] BE [not] VERY* [\w+ and] (cold|cool|frosty|icy|warm|chilly)
    (cold|colder|cool|icy|warm|chilly) (staff|baristas?|service|welcome|greeting|smile|stare|look|attitude|manner|shoulder|reception|tone|place|spot|vibe|atmosphere|decor|music|and (friendly|welcoming|unfriendly|rude|distant|dismissive))
    not cool|hot mess|(nice|nicely|lovely|perfectly|refreshingly|properly|good) [and] (cold|cool|chilled|warm)
    (iced \w+|frappe|smoothie|juice|lemonade|shake) BE [nice and|ice|icy] (cold|cool|chilled)
    (ASKED) [for] [a|an|it|the] (hot|cold|iced) ~~ GOT [me] [a|an|it|the] (hot|cold|iced)
    cold (drinks|options|menu)|(not|instead of) [a] hot (few|version)
    warmer (welcomes?|greetings?|smiles?|service|reception)|(hot|warm) water
  `,
  certain: phrases`
    not ~ (hot|warm|cold|cool|chilled|heated) enough
    (burnt|burned|burn|burns|burning|scalded|scald|scorched|blistered) (the roof of |off )?(my|your|his|her|the) [whole] (tongue|mouth|lips?|throat)|(burnt|burned|scalded) (me|myself)
    (iced \w+|frappe|smoothie|juice|lemonade|shake) ~ (warm|not VERY* [even] (cold|chilled))|warm (iced|frappe|smoothie|juice|lemonade)
    extra hot ~~ (was not|not hot|warm)
    (skin|roof|layer) (off|of|from) (\w+ ){0,3}(tongue|mouth|lips)|(tongue|mouth|lips) ~ (burnt|burned|burning|numb|blistered|scalded)|(third|second|few rd|few nd) degree
    (basically|practically|almost|nearly|might as well have been|may as well have been|turned into|more like) [an] iced|no (heat|steam)(?! (from|in the shop))
    (like|want|expect|prefer|wanted) ~ hot ~~ (was|is) not (\.|,)|if i [had] wanted [an] (iced|cold)
  `,
  faults: phrases`
    cold|colder|coldest|coldish|lukewarm|tepid|cooled|cooler|cool|coolish|warmish|freezing|frozen|chilly|stonecold|icecold|icy
    scalding|scorching|boiling|blistering|lava|molten|nuclear|volcanic|surface of the sun|hotter|warmer
    (too|so|insanely|ridiculously|dangerously|unbearably|burning|extremely|stupidly|painfully|crazy|undrinkably) hot(?! to (hold|carry|touch))
    (room|wrong|bath|body|bathwater|low) (temp|temperature)|(temp|temperature) ~ (off|wrong|low|bad|high)|bath water
    (only|just|slightly|merely|vaguely|mildly|just about|kinda) warm|warm at best
    ice ~ melted|melted ice|(already|half|all|completely) melted|microwave it|reheat|reheating|(heat|warm) it [back] up|lost ~ heat
    (DRINK|it) [had|was] VERY* melted|fridge|arctic|baltic|magma|furnace|overheated|underheated|unheated|coolest
  `,
  virtues: phrases`
    (?<!too )hot|warm|heated|warmed|piping|steaming|(right|good|drinkable|proper) (temp|temperature)
  `,
  hints: phrases`
    temperature|temp|heat|heating|degrees|(?<!(^|BE|and|still|piping|too) )hot(?! milk)|hot enough to|warm(?! milk)|melt|melted|melting|steam|steaming|sun|fire|blow on|blowing|thermometer|ice cubes?|tongue|microwave|(sitting|sat|been) (out|on the counter)
  `,
};
