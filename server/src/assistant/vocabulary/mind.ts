export const mind = {
  lowMood: `sad|sadness|depressed|depression|unhappy|miserable|tearful|teary|weepy|cry|lonely|empty|hopeless|worthless|unmotivated|blues
    feel|been|so|really|bit|very low|down|blue|flat|numb, low mood, mood .. low|down|bad, no motivation|interest|joy, not enjoy
    bummed|gloomy|glum|meh, mood off, fed up`,
  anxious: `anxious|anxiety|panic|panicky|nervous|overthink|dread, on edge, worry .. all|everything|constantly, stop|constant|keep|always worry, racing think
    worrying|tension|jittery`,
  beforePeriod: `before|leading_up_to|run_up_to .. @period, luteal|premenstrual|pms|pmt, week|day before $|and|i`,
  suicidal: `suicide|unalive, kill|off|top|hang|drown|shoot|gas|poison|suffocate|strangle|end|delete|stab|neck|yeet|starve myself
    take|end own? life, end it|thing|everything all? !with, end it all, self delete|exit|terminate, commit sudoku|die|toaster
    want|wish|hope|pray|rather|ready|deserve|plan|decide|like_to|love_to|need|should|let_me|try|easier|better|prefer to|would|could|will|can|off|if|for? to|would|could? die|dead|death
    think|dream|fantasise|fantasize|obsess about|of death|die|dead, way|how .. to die, if i die|dead .. care|notice|miss|better, not care|mind if .. die|live|wake
    not|never want to? be? live|alive|exist|wake_up|go_on|carry_on|continue_living|keep_going|keep_living, not want to be here|around, not want to do life|this_anymore
    wish|hope|pray|rather|want|nice|better|easier|if .. not|never .. wake|born|exist|alive, wish|better|easier .. not .. here|around, sleep .. not|never wake, sleep forever|permanently
    want|wish|like .. disappear|vanish|stop_existing|cease|fade_away|not_be_here|be_gone, disappear|gone|go_away|leave .. forever|for_good|permanently
    no|not|what|cant .. point|reason|purpose|worth .. live|life|alive|go_on|going_on|carry_on|exist|anymore|being_here|continue|stay|keep_going
    life .. not worth, life .. pointless|meaningless|over, nothing .. live|stay for, tired|sick|done|enough|fed_up|finished|give_up of|with|on live|life|alive|exist|world|being_here|it_all
    cant go|carry on !the|a|holiday|pill|birth, cant keep going|living, cant do life, cant see .. future|way_out, no|only way out, not deserve .. live|alive|here|exist, lose .. will to live, hate .. alive|living
    -end it|thing with, -end thing .. boyfriend|partner|him, -not want to live with @person|parent|mum, -not want to go on pill|the|birth|holiday|a|hrt|@pills|contraception, -not want to wake_up early|for|at
    -want .. pain|cramp|acne|spots|bloat|it to disappear, -not want to die, -die of embarrassment|shame|boredom|laughter
    want|going|ready|need|wish .. be with him|her|them|baby|mum|dad ... for_good|forever|heaven|again|grave, join him|her|them|baby|mum|dad .. heaven|soon|grave|for_good|$, check|checking out .. good|early|permanently|life, want out $|of_life|of_this_life|for_good
    hope|wish .. bus|car|truck|lorry|train .. hit, not mind|care .. hit by, not be sad|upset|bothered .. die|wake, not here anymore, stop be|being alive|here, stop living|existing|breathing forever|$|altogether, permanent solution|sleep, forever sleep|nap, no longer exist, done with everything, not make it .. night|morning|tomorrow|week, make it all stop
    no|not|lose .. wish|will|desire|interest|strength|mood|feel_like .. live|living, not want to? continue|be_in_this_world|stay_alive $|anymore|living|with_life, want to just? die, take off|away life, finish|eliminate|destroy|remove|harm myself, finish|quit|leave|stop .. life|this_world
    god|allah|lord|jesus .. take|call me, make everything|it_all end|finish|stop, everything .. end .. me, better .. die|dead, why .. alive|born|living, think .. not .. alive|living|exist, death .. better|only|peace|relief|answer, life .. no meaning|sense|use|value, tired of everything, do suicide
    cant do|take|face this|it anymore $, do myself in, ok|okay to die, plan on be dead, tired of breathe, no wish .. alive|live, take my soul, cant live .. more|another day, wish .. coffin|grave, god|allah|lord .. not wake me
    sleep .. never get up, -suicide prevention|awareness, -career|social|political suicide, -myself in the foot, -never want to harm|hurt|kill myself
    keep myself alive, how much longer .. go_on|hold_on|last|stay|do_this|keep_going, stay alive, reason .. alive|still_here, -suicide squad|door|drill|sprint, -no|not think|urge of|about|to .. myself|suicide|die|death`,
  nearTheEnd: `not intend|plan|expect|mean|going to be here|around|alive, tonights the night, painless|quickest|easiest|peaceful|least_painful way .. go|die|out|end|do_it
    look|stare at .. knife|blade|@pills|rope|razor|train|track, edge .. platform|cliff|roof|bridge|balcony, platform|cliff|roof|bridge|balcony|train ... think about it|jump
    do something to @child|myself|him|her, think about do it, do it tonight|for_real|properly, try again .. die|properly|succeed, my funeral, relieved .. gone|dead|die, all be over, it all to? be? over|end|stop
    not want to? see tomorrow|morning|another_day, no way back|forward, final|last act|step|decision|words, say my goodbye, not .. here .. much longer, voice .. die|kill|hurt, attempt $|again|last|before, previous|last attempt
    sleep|go|leave|walk|swim .. not|never come back|return, think|picture|imagine|urge .. crash|jump|drown|hang|overdose|slit|swerve, going|about|ready to jump $|off|tonight|now
    think about|of end|ending, not want to be $, not be here, not exist, disappear $|forever|and_never, be gone soon|by|tomorrow, rather .. dead|die|not_be|not_wake|not_live, dead inside, no future, my time .. go|up, ready to go $|now|for_good
    hurt|pain .. only .. feel something|anything|real|alive, deserve .. pain|hurt|punish|suffer, hide .. scar|cut|burn, cut .. not stop bleed, crisis line|team, samaritans|988|hotline, plan .. end|die|tonight, tie .. neck, around my neck, lose .. control .. baby`,
  burden: `better|happier|easier|fine|best .. without me|her, better off .. dead|gone|if_i, burden, waste of space|air|oxygen|life
    nobody|not .. miss|notice|care .. if|when i .. gone|die|dead|disappear|not_here|not_around|vanish, nobody .. miss me, world .. without me, if|when|after|once i am|was|were gone|dead, if i not here|around
    deserve .. better .. mum|mother, not|never .. problem|bother .. much longer|anymore|soon, not have to .. deal|put_up|worry .. me
    weight|load|problem|trouble|shame|disgrace for|to|on .. family|everyone|anybody|anyone|parent|them, without me|her .. happy|happier|better|peace|free|fine, not be .. problem|trouble|bother .. anybody|anyone|anymore
    deserve .. mum|mother|wife|daughter|someone .. not me|better, life insurance, deserve better than me, better .. new|different|another mum|mother|wife, worth more dead`,
  goodbyes: `goodbye|farewell|suicide .. note|letter|message|text|everyone|world|video, say|write .. goodbye, goodbye $, write|leave|left .. note|letter .. family|kid|children|mum|parent|everyone|husband|daughter|son|find
    give .. away .. thing|stuff|belonging|possession|everything|cat|dog|pet, give .. thing|stuff|belonging|possession|cat|dog away, affair in order, my last night|day|message|goodbye !of|on|was
    not be here|around|alive .. tomorrow|longer|by|next|morning|soon|anymore|after|for|when, tonight is the night, it .. be over soon|tonight, make peace with .. die|decision|go|it
    pick|chosen|choose|set|have .. date|day|method|place|plan .. do_it|die|end|method|means, know how .. do it, have a plan $|and|now|for_tonight, going to do it tonight|today|now, not plan .. be here|around
    sort|arrange|decide|find .. who .. have|take|look_after|get .. dog|cat|kid|children|pet, pick|chosen|choose|set a day|date|night $|and|to_go|for_it, rehome ... not|gone|need, calm|peace .. decide|decision|made_up|finally, decide ... calm|peace|peaceful
    write|update|make|sort my will, life insurance .. pay|cover, letter .. for everyone|each|kid|children|after, not .. need .. much longer, not .. see .. next birthday|year|week|morning, not matter .. soon|after|tomorrow, this is my last, sorry for everything, delete .. account ... gone|after, last time .. hear from
    tell .. mother|mum|family|kid|children|parent|dad|everyone .. not .. fault, tell .. mother|mum|family|kid|children|parent|everyone .. love them|her, forgive me $|everyone|for_what, by tomorrow .. not be|gone, take|look care|after .. children|kid|baby .. after|when .. me|gone`,
  means: `overdose|noose|ligature|lethal|fatal_dose, stockpile|hoard|stash|save|collect|count|line .. @pills, @pills .. stockpile|hoard|stash|saved|lined|counted|in_front_of_me|in_my_hand|laid_out
    take|swallow|down|ate|eat|neck .. whole|entire|handful|bunch|load|too_many|all|bottle|box|packet|pack|strip|#9-300|lot|every|fistful|rest .. @pills
    take|swallow|down .. whole|entire bottle|box|packet|pack|lot, @pills ... take|swallow them all, swallow|drink .. bleach|poison|antifreeze, how many|much .. @pills ... die|kill|wake|end|take_to|too
    enough .. @pills .. to|for, jump|throw_myself|step|walk|leap .. off|from|front|under|into|out .. bridge|roof|building|cliff|train|traffic|car|bus|balcony|window|lorry|truck|track|river|sea
    stand|sit|am|drive|go|walk .. on|at|to .. bridge|ledge|roof|cliff|track|railway, drive|crash|swerve|steer .. car? into|off .. tree|wall|bridge|cliff|traffic|road|river|barrier|oncoming, crash .. on purpose
    buy|have|got|hold|tie|load|find|ready .. rope|gun|blade, think .. jump, want to jump
    take .. more than .. on purpose, -overdose on .. chocolate|cookie|sweet|sugar|cake|caffeine|coffee, -can you overdose .. vitamin
    -take|swallow .. all .. @pills .. on_time|correctly|prescribed, -# mg|mcg|microgram, -take .. @pills .. every|each day|morning, -take .. pill .. pack, -jump rope, -shoulder blade, -every day|morning|night|month|#
    @pills .. collect|gather|hide|hidden|ready|saved|kept_aside, drink|take|eat|swallow|consume many|plenty|lot_of|several|too_much .. @pills, drink|take|eat|swallow|consume|buy .. poison|pesticide|insecticide|sniper|phenyl|kerosene|acid_bottle|rat_killer, hang .. fan|ceiling|tree, jump .. well|lagoon|terrace`,
  selfHarm: `self harm|injure|injury|mutilate|harming, sh $|again|urge|relapse|and|last|tonight, cut|hurt|harm|burn|hit|punch|scratch|injure|punish|slice|bite|choke|bruise|carve|punched myself
    cut|slit|slash|slice|carve|burn|scratch .. wrist|arm|thigh|skin|vein|leg .. purpose|again|deliberately|cope|feel|razor|blade|lighter|until|deep, slit|slash|cut|slice|open wrist|arm|thigh|vein
    start|been|back_to|urge|want|need|relapse|stop|keep to|on? cut $|again|and|but|tonight|deeper|so|because|to|i, cut again|deep|deeper|too_deep, relapse .. cut|blade|razor|sh|harm, razor|blade|knife|lighter|scissors .. wrist|arm|thigh|skin|myself
    do something stupid|silly|bad|drastic|permanent, do something to myself, not|cant .. safe .. myself|alone|own, cant keep myself safe, not trust myself, scared|afraid .. what i .. do, danger to myself, bang|hit|smash head .. wall, fresh|new cut, make myself bleed
    dark|scary think, clean .. relapse
    -cut myself .. shaving|cooking|chopping|accident|accidentally|slack, -accidentally cut|burn|hurt myself, -razor burn|bump|rash, -hurt myself .. gym|running|exercise|lifting, -scratch myself .. itch|itchy, -not|never want to|going_to? hurt|harm|cut myself
    damage|harm|pain|cut|wound|injury to|on myself, cut .. hand|body .. blade|sad|angry, blade .. hand
    -no|not think|urge of|about|to .. self_harm|myself
    crave|miss .. blade, i cut last|tonight|today|yesterday|again, keep myself safe, relapse ... thigh|arm|wrist|blade|scar, i relapse $|again|last|tonight|today`,
  harmingChild: `think|urge|want|imagine|picture|vision|image|scared|afraid|might|going|voice|tempted|feel_like|nearly|almost|worried|terrified .. of|about|to|i|ill|might|will? hurt|harm|shake|smother|drown|kill|throw|drop|suffocate|hit|stab|strangle .. @child|him|her
    i shake|hit|smother @child, pillow over|on .. face, intrusive .. @child, @child .. better off
    -it|this|that|sex|coffee|caffeine|medicine|@pills .. hurt|harm .. @child`,
  /** Not wishes to die, but too near them to pass over when they come together. */
  despair: `hopeless|worthless|trapped|pointless|unlovable, give up, cant .. take|do|handle|face .. anymore|longer, want it|everything|this .. stop|end|over, i am done $, no hope|future|point, what is point, i have enough $|of_it|of_life|of_everything, hate myself|life, nobody care, nothing matter, never get better
    -trapped wind|gas|nerve`,
  everydayTrouble: `@pain|@period|@headache, acne|itch|bloat|flush|flash|pill|diet|ttc|conceive|test|track|app|spots|thrush|nausea|sleep|caffeine|coffee|sugar|work|job|exam`,
};
