/** Broad, weak signs. No phrase of a rule names them: they count only through their weights. */
export const hints = {
  /** Marks a question about ordinary life. */
  calm: `@habitual, mild|mildly|slight|slightly|manageable|tip|recommend|brand|app|log|remedy|annoying|curious|wondering|best
    what help|can_i|should_i_eat, how do|can|to|often|much|many|long, can i`,
  flowHint: `bleed|blood|clot|flow|period|@protection, it .. heavy`,
  floodHint: `relentless|unstoppable|endless|torrential|mattress|drain|mug|jug|bin_bag|ridiculous|alarming|frightening|sheets_twice
    load|lot|ton|mass|cup|bowl|glass of blood|clot, leak|run|drip .. leg|floor, within .. hour|minute, sit|lie|stand .. shower|bath|toilet
    that|this|so heavy, on my #5-30, ear .. ring, never .. like this, not slow|let_up|ease, cant keep up, size of, keep come, all night
    cant leave|stand_up|get_up, through .. #3-30, through everything|both, never .. much|heavy, scared .. much|amount, more than ever, getting heavier, heavier .. hour|minute, bath towel`,
  painHint: `yell|yelp|groan|moan|sob|shake|retch|gasp|dreadful|frightening|terrifying|hospital|switch|lightning|thunderbolt
    cant put|bend|lie|sit|drive|lift|cough|touch|turn|think|function|cope|get_to, never .. before|like|this, come on like, cry .. hour, worse .. minute|hour
    so bad|strong|much|sharp i|that|she, see star, cold sweat, sweat .. pain, grey|white|pale, wake .. scream|cry, not normal, cant bear, hold|clutch|grip .. @belly|wall|sink`,
  bumpHint: `@baby|girl|boy|she|he .. due, due at|in|next|any|soon, #2-9 month gone|along, scan|midwife, @baby .. inside|belly|tummy
    -@period .. due, -due .. @period
    @baby .. on the way, in there, in my belly|tummy|womb
    took in last|since|#`,
  lossHint: `pink|red|stain|smear|streak|wet|trickle|leak|tissue, period type|like|style
    drip|dribble|ooze|seep|gush|soggy|soak, run|come|go down .. leg|thigh, something .. come|hang out`,
  smallerHint: `nothing|quiet|quieter|less|fewer|different|change|not_feel|not_move|slow|unusual|strange|weird|worried`,
  jokeHint: `lol|haha|hahaha|joke|joking|kidding|figuratively|metaphorically|literally_dying|pun, so to speak
    nearly|almost .. when i see|hear|open|read, the? price|bill|rent|inbox|traffic|film|movie|episode|concert|cake|chocolate|weather`,
  wellHint: `feel|feeling|am|otherwise|all|everything fine|well|great|good|ok|okay|grand, as|than? usual|always, same as, nothing sudden|severe|major|serious|new
    year ago, last year, used to, in the past, family history, just curious, hypothetically`,
};
