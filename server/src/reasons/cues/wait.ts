import {phrases} from '../phrases';
import type {Cues} from '../phrases';

export const wait: Cues = {
  harmless: phrases`
    (?<!NOT )worth (the|a|every) ~ (wait|waiting|queue|line)
    (short|quick|little|minimal|small|tiny|brief|reasonable) (wait|queue|line)
    (wait|waiting|queue|line) [time|times] (BE|moved|moves|went) VERY* (short|fine|ok|okay|quick|quickly|fast|minimal|reasonable|acceptable|good|not VERY* [that] (long|bad|an issue|a problem))
    (despite|in spite of|even with|skip|skipped|skipping|beat|avoid|avoided) ~ (queue|line|wait|rush)
    can not wait (to|for|until)|happy to wait|wait staff
    (wifi|wi fi|internet|app|website|site|music) ~ slow|slow (wifi|wi fi|internet|app|website|day|morning|afternoon|sunday)
    (i|we) (was|were|am|arrived|came|ran|got there|turned up|showed up) [running] VERY* [TIME] late(?! (for|to|because|thanks))
    (open|opens|opened|opening|closes?|stay|stayed) [until] late|late (night|evening|afternoon|morning)
    (my|the|a|iced|oat|vanilla|chai|caramel|cold|large|small) late(?! (order|pickup|start))
    (in|within|under|less than|only|only took|only waited|took only|waited only) [about|like] (many|few) minutes
    (took|waited|wait of|wait was) [only|just|about|like] [a] few [of] minutes|few minutes wait
    (cold|warm|lukewarm|melted|soggy|mush|apart|dissolved|collapsed|leaking|disintegrated) (after|within|in) ~ TIME
    (DRINK|FOOD|it|order|been|left) ~ (sat|sitting|stood|standing|waiting|out|left|stewing|steeping|brewing) (?!in prepar|as )(\w+ ){0,4}?TIME
    (ready and|DRINK was|DRINK been|DRINK had been|it was|it had been|order was) [already|sat|sitting] [there] waiting|waiting for me
    (drove|walked|travelled|traveled|coming here|been here|had|tasted|worst \w+) [for|in] TIME|(in|lasted|ago) ages|for a long time customer|long time (customer|regular|fan)
    (steeped|brewed|steamed|roasted|toasted|cooked|baked|sitting|sitting out|sat out|left out|left in|on the counter) [there] [for] VERY* long
    (drink|sip|touch|hold) [it] for [a good|about|like] TIME|(wait|waited|took|takes) (\w+ ){0,6}(to cool|cooled|before i could (drink|sip))
    as long as|no longer|bottom line|out of line|on line|(below|to|under) the [fill] line
    (first|second|third|last|next|this|every|each|many|few) times?
    (?<!NOT )(ready|made|done) (VERY* early|in few minutes)|TIME (drive|walk|commute|journey|ride|away)
    TIME (ago|early|earlier|before i|in advance|ahead)|wait (\w+ ){0,3}to (drink|sip)|long (walk|drive|way|day)
    by the time|this time|at (a|the same) time|all the time|time to (find|try|switch|change|go)
  `,
  certain: phrases`
    not (\w+ ){0,2}(ready|started|begun)|(nobody|nothing) ~ (ready|started|prepared)
    not (done|made|finished|prepared|there) (yet|when|until|till|by|at the|on time|in time)
    (only|just) [then] (started|began|start|made it|made mine) (\w+ ){0,4}(when|after|once)
    (point|use|purpose|why|why bother) (\w+ ){0,3}(preorder\w*|order\w* (ahead|in advance|online|early)|(pickup|pick up|collection) (time|slot))
    (after|behind) (me|us|mine) (\w+ ){0,5}(first|before)|(served|got theirs|made) (before|ahead of) (me|us|mine)
    (missed|miss|missing) (my|the|our|a) [\w+] (bus|train|tram|meeting|flight|ferry|appointment|class|lecture|ride|connection)
    clock ~~ (got|ready|came|arrived|received|handed|until|till|served|done) ~ clock
    could not [have] (be|been|go) [any] slower|(hurry|speed) [it|things] up
    (said|says|told me|marked|showed|shows|notified) (\w+ ){0,5}ready ~~ (was not|is not|had not|were not|still (making|being))
    (said|says|promised|quoted|told) (\w+ ){0,3}(clock|(few|many) minutes) ~~ (clock|many)
    still (was|had|is|were) not [been] (made|done|finished)
    (preparing|in progress|pending|processing) for TIME
    not (hang|wait|stay) (\w+ ){0,2}longer
  `,
  faults: phrases`
    wait|waits|waited|waiting|queue|queues|queued|queuing|queueing
    slow|slowly|slower|slowest|slowness|sluggish|glacial|snails?|sloths?|dawdling|dawdled
    late|delay|delays|delayed|overdue|backlog|backed up|held up|hold up|holdup|running behind|behind schedule
    understaffed|under staffed|short staffed|more staff
    TIME|so long|too long|that long|how long|long time|much time
    (took|take|takes|taking|taken) ~ (long|longer|a while|awhile|years|all morning|all day|(their|his|her|its) [sweet] time)
    (long|huge|massive|big|endless|crazy|ridiculous|stuck in|stood in|stand in|standing in) lines?|lines? ~ (long|out the door|out of the door|huge|ridiculous|insane|crawled)
    (stood|stand|standing|hanging|hung|hang) (around|about|there (for|like))|left standing
    (later|longer) than|(past|after) (the|my) ~ (time|slot)|(finally|eventually) (got|came|arrived|showed|turned)
    (be|been|work|move|bit|little|lot) (faster|quicker|speedier)|gave up and|(whole|entire|half|most of) [my] [lunch] break
    paint dry|grass grow|(grown|grow|growing|picking|roasting|harvesting|harvest) the beans|milk(ing|ed)? the cow|grew a beard|(i|we) aged|lifetime|century|decade|twiddling|ice age|eons?|molasses|tortoise|turtle
    running VERY* behind|way behind|only just (starting|started|being made)|still (making|being made)|in the time it (took|takes)|a [good|fair|long] while (for|to|before)|(order|ticket) (\w+ ){0,2}(lost|buried)
    could have (walked|driven|flown|made|brewed|read|gone) (\w+ ){0,6}(and back|faster|quicker|in (the|that|less) time|a (book|novel))|(sweet|own good) time|no (rush|hurry) (at all|whatsoever)|took [a good] few hours
    (forgot|forgotten|forget) about (me|us)|(had|enough) time to|(made|make|brewed|brew) (\w+ ){0,4}(quicker|faster)|(quicker|faster) to
    (when|once) it (finally|eventually)|break was (over|gone)|(leave|left|walked out) without (it|my|mine|getting)|any longer
  `,
  virtues: phrases`
    quick|quickly|fast|quickest|fastest|speedy|prompt|promptly|on time|punctual|efficient|urgency|hurry
  `,
  hints: phrases`
    ready|time|times|timing|clock|minutes|took|speed|pace|slot|schedule|scheduled|eta|promised|estimate|estimated|walk ins?|walkins?|started (on|it|my|making)|finally|eventually|rush|hurry|line|stood|standing|long|sooner|quicker|faster|all (day|morning)|keep up|swamped|overwhelmed|prepared|preparing|prepare|ahead|in advance|preorder\w*|express|came last|served last|first come|turnaround|few (barista|person|member)|grab and go|quick stop|in and out|impatient|patience|watch|watching|watched
  `,
};
