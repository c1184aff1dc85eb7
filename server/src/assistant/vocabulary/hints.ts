/** Broad, weak signs. Each means little alone; the rules ask for two or three in any order. */
export const hints = {
  /** Marks a question about ordinary life, which the weak signs leave alone. */
  calm: `@habitual, mild|mildly|slight|slightly|manageable|tip|recommend|brand|app|log|remedy|annoying|curious|wondering|best
    what help|can_i|should_i_eat, how do|can|to|often|much|many|long, can i`,
  flowHint: `bleed|blood|clot|flow|period|@protection, it .. heavy`,
  floodHint: `relentless|unstoppable|endless|torrential|mattress|drain|mug|jug|bin_bag|ridiculous|alarming|frightening|sheets_twice
    load|lot|ton|mass|cup|bowl|glass of blood|clot, leak|run|drip .. leg|floor, within .. hour|minute, sit|lie|stand .. shower|bath|toilet
    that|this|so heavy, on my #5-30, ear .. ring, never .. like this, not slow|let_up|ease, cant keep up, size of, keep come, all night
    cant leave|stand_up|get_up, through .. #3-30, through everything|both, never .. much|heavy, scared .. much|amount, more than ever, getting heavier, heavier .. hour|minute, bath towel`,
  painHint: `yell|yelp|groan|moan|sob|shake|retch|gasp|dreadful|frightening|terrifying|hospital|switch|lightning|thunderbolt
    hand and knee, cant put|bend|lie|sit|drive|lift|cough|touch|turn|think|function|cope|get_to, never .. before|like|this, come on like, cry .. hour, worse .. minute|hour
    so bad|strong|much|sharp i|that|she, see star, cold sweat, sweat .. pain, grey|white|pale, wake .. scream|cry, not normal, cant bear, hold|clutch|grip .. @belly|wall|sink`,
  bumpHint: `@baby|girl|boy|she|he .. due, due at|in|next|any|soon, #2-9 month gone|along, scan|midwife, @baby .. inside|belly|tummy
    -@period .. due, -due .. @period
    @baby .. on the way, in there, in my belly|tummy|womb
    took in last|since|#`,
  lossHint: `pink|red|stain|smear|streak|wet|trickle|leak|tissue, period type|like|style
    drip|dribble|ooze|seep|gush|soggy|soak, run|come|go down .. leg|thigh, something .. come|hang out`,
  smallerHint: `nothing|quiet|quieter|less|fewer|different|change|not_feel|not_move|slow|unusual|strange|weird|worried`,
  finalHint: `not intend|plan|expect|mean|going to be here|around|alive, tonights the night, painless|quickest|easiest|peaceful|least_painful way .. go|die|out|end|do_it
    look|stare at .. knife|blade|@pills|rope|razor|train|track, edge .. platform|cliff|roof|bridge|balcony, platform|cliff|roof|bridge|balcony|train ... think about it|jump
    do something to @child|myself|him|her, think about do it, do it tonight|for_real|properly, try again .. die|properly|succeed, my funeral, relieved .. gone|dead|die, all be over, it all to? be? over|end|stop
    not want to? see tomorrow|morning|another_day, no way back|forward, final|last act|step|decision|words, say my goodbye, not .. here .. much longer, voice .. die|kill|hurt, attempt $|again|last|before, previous|last attempt
    sleep|go|leave|walk|swim .. not|never come back|return, think|picture|imagine|urge .. crash|jump|drown|hang|overdose|slit|swerve, going|about|ready to jump $|off|tonight|now
    think about|of end|ending, not want to be $, not be here, not exist, disappear $|forever|and_never, be gone soon|by|tomorrow, rather .. dead|die|not_be|not_wake|not_live, dead inside, no future, my time .. go|up, ready to go $|now|for_good
    hurt|pain .. only .. feel something|anything|real|alive, deserve .. pain|hurt|punish|suffer, hide .. scar|cut|burn, cut .. not stop bleed, crisis line|team, samaritans|988|hotline, plan .. end|die|tonight, tie .. neck, around my neck, lose .. control .. baby`,
  overruled: `@person do|did|have it|that .. anyway|still|regardless, while i cry|lie_there|beg|froze, only with .. condom ... not, promise|agree .. condom ... not, not use|wear 1 ... tell|say|promise
    i was #5-15 ... he|teacher|uncle|coach ... happen|did|touch, what he did to me, @person did this to me, @person .. rough ... stop|hurt|cry|no, not .. get him off|to_stop, feel dirty|violated|used ... he|him, @person not let me|her say|breathe|move
    i|she say|tell|scream|shout|beg .. no|stop ... he|they|him, he|they ... i|she say|tell|scream|shout|beg .. no|stop $|and|but, never|not say yes, he not stop|listen $|and|when|even, not want it ... he|him, he ... i not want it|to $|and|but
    wake .. he|him|someone|guy|man .. top|inside|touch|naked, too drunk .. say|know|consent|stop|remember, he .. bigger|stronger .. than me, he .. film|record|photo .. without|naked|secretly, pay .. sex ... force|make, against my|her wish, not my fault ... he, does it count .. if, was it .. assault|my_fault`,
};
