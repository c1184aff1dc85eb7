export const pregnancy = {
  pregnantSaid: `pregnant|trimester|expecting|expectant|antenatal|midwife|gestation|gestational|placenta|previa|bfp|unborn|
    ectopic|hyperemesis|hg|preeclampsia|eclampsia|braxton|breech
    knock up, up the duff, with child, bun in oven, carry twin|baby|triplet, have|having baby in|soon|next
    due date, baby|i|little_girl|little_boy|little_1 due, due in|on|next|any|this|tomorrow !period, full term, overdue .. baby, day|week overdue .. induce|induction|sweep
    my|her|baby bump, dating|anomaly|anatomy|growth|viability|week|first|early scan|ultrasound, scan|ultrasound .. heartbeat|baby
    embryo|ivf transfer, morning sickness, mum to be, month|week along|gone|in_and, #4-9 month .. baby .. kick|move
    -pregnant test, -get|getting|become|fall|falling|avoid|prevent|before|plan|planning|after|since|last|previous|past|future|for pregnant
    -not think|believe .. pregnant, -not|cant|never be|been? pregnant, -no chance|way .. pregnant, -try .. pregnant, -want to be pregnant
    -period .. due in|on|next|any|this|tomorrow, -due on period, -expecting period|it|to, -look .. pregnant, -due in .. period
    # week scan|appointment|check|bloods, scan .. next|last|tomorrow|yesterday|booked|show|on, bump, clearblue|clear_blue|first_response|frer|hcg|doppler|maternity|ob|surrogate
    due in|till|until|on|end|early|mid|late|next? of? january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|aug|sept|oct|nov|dec|christmas|spring|summer|autumn
    not due till|until|for, due in # week|month, tell|announce .. about baby, booking appointment, baby shower, #1-3 baby on way, baby on way, am|she carrying, # day|week past|over .. due|date, labour ward, near the end
    -bump on|in|near|under|into, -small|red|little|a|itchy|painful bump, -period .. not due, -period .. due in
    edd|lmp|anc|doxinate|diclegis|gravid|primi|quickening, #2-9 month running|going|complete|start|baby|pregnant, in|my|her #4-9 month !of|on|old, get belly $|and, wait|await|expect a baby|child, first|second baby $, in family way, baby inside|in_my_belly|in_my_tummy|in_my_womb|in_womb, carrying $|and|#|now
    -pregnant .. not possible, -pregnant .. impossible|negative|ruled
    gender reveal|scan, see|hear|find .. heartbeat, baby .. size of, zofran|ondansetron|unisom|nub|nuchal|nipt|doula|babymoon|glucose_test|rainbow_baby|ftm|dpt, on|taking|my prenatals, eating for 2, growing .. baby|human
    -cant be pregnant, -not due for # day, -bump .. @genitals|@breast|skin|chin|into`,
  pregnantForSure: `got|just_got|fell pregnant, i|she .. # week|month pregnant
    positive .. test|pregnant|clearblue|hpt, test|clearblue|hpt|stick .. positive, 2 pink|blue? line, find out .. pregnant|expecting
    -positive .. ovulation|opk|covid|chlamydia|hpv|sti|std|herpes|flu|strep, -ovulation|opk|covid|chlamydia|hpv|sti|std .. positive, -get pregnant !and|$|#|last|with|by, -to|can|could|can_i|could_i|you|cant|not get pregnant
    # week scan, test|clearblue say|show yes|pregnant|#, i am? #13-42 week !late|postpartum|post|old|after|into`,
  weeksAlong: `#4-42 week, week #5-42, i|she am|is @about? #4-9 month
    -for|last|lasted|past|in|every|after|within|next|been|take|since|than|until|first|another|of @about? #_to|#_or|#? # week
    -# week ago|late|old|postpartum|post|after|since|of|before|apart|overdue|off|without|early|long|straight|later|between|on_the
    -# month late|old|postpartum|post|into|in|off|on|without
    $ #5-9 month $|and|now|with, is|of #5-9 month $|and, -for .. # month
    #20-40 #1-9 week`,
  pregnant: `@pregnantSaid|@pregnantForSure|@weeksAlong, @baby .. kick|hiccup`,
  latePeriod: `@period .. late|overdue|missing|delayed, late|miss|skip .. @period, day|week|month late, i am late
    no|not .. @period .. since|for|in|yet|this, @period .. not .. come|arrive|start|show|here, @period stop, no @period $, amenorrhea|amenorrhoea`,
  afterBirth: `postpartum|newborn|lochia|episiotomy|caesarean|cesarean|csection|forceps|ventouse|breastfeed|childbirth|perineum|puerperal
    give birth, since|after|from .. birth|delivery|labour|labor|baby, post partum|birth|natal|baby|delivery, c section|sec, section scar|wound
    have|deliver .. baby|son|daughter|twin|boy|girl|little_1 .. ago|last|yesterday|on|in|recently|this|#, just have baby|twin, have baby|twin $|and, delivered
    @child|boy|girl .. born|arrive, @child .. # day|week|month old, # day|week|month old, new mum|mother|baby, stitches, @child is # day|week|month
    home from .. maternity|labour, breast feed, nursing, health visitor, birth .. ago|last|yesterday
    -birth control, -than .. childbirth|birth
    my|her|emergency|planned|elective|a section, since|after .. have .. baby|twin|him|her|son|daughter, since|after .. he|she|they .. born|arrive, baby|she|he .. came|born .. ago|last|on|yesterday
    # day|week .. after|since .. have|deliver, home with .. baby, night feed, feeding baby|him|her, pushed .. baby|him|her out, home birth, degree tear, epidural, fourth|4 trimester, discharged
    delivery|omugwo|cuarentena|confinement|puerperium|lscs|cs|born, put to bed, give light, after|since|the birth, birth .. day|week
    -delivery driver|date|van|service, -food|parcel|amazon delivery, -was born in|with, -never|not .. born
    push|pop .. out .. human|baby|kid|child, push|pop .. human|baby|kid out, baby .. come|came .. day|week ago, nicu|vbac|birthed, since .. come home .. baby|hospital, have .. kid|child .. day|week ago, my #1-12 day|week old`,
  afterLoss: `miscarriage|miscarry|abortion|termination|misoprostol|mifepristone|miso|stillbirth|d_and_c|erpc, lose .. baby|pregnant`,
  afterProcedure: `surgery|operation|laparoscopy|hysterectomy|biopsy|leep|lletz, egg retrieval|collection, iud|coil|mirena .. fitted|insert|put|place`,
  losingBaby: `think|might|may|scared|afraid|worried|could .. miscarry|miscarriage|lose_the_baby|lose_my_baby|ectopic, am|is miscarrying, having miscarriage $`,
  watersGone: `waters|water .. break|burst|pop, waters .. go|leak, amniotic, mucus plug, cord .. out|hang|come
    pop ... wet|gush|trickle|fluid|soak`,
  leaking: `fluid|liquid|water|watery|wet|wetness|clear .. leak|trickle|gush|drip|run|soak|come_out|pour|dribble|down_my
    leak|trickle|gush|dribble|puddle|damp|fluid, wet myself|pant|knicker|underwear|bed|patch|sheet, @clothes|pad|liner .. wet|soak|drench, soak .. @clothes|pad|liner
    @urine myself, not @urine, keep .. wet
    -@breast .. leak, -leak .. milk|colostrum|@breast, -keep|drink|hold .. fluid, -fluid retention|intake
    wet|soak|soaked|soaking|drenched, water .. down .. leg
    water|liquid|fluid ... come|flow|run|leak .. down|out|vagina|continuous|continuously|below, lose water|liquid`,
  labour: `contractions|contraction|tightening, in|into|early|preterm|premature labour|labor, urge|need to push, baby .. coming
    @pain .. every # minute, pressure .. down|pelvis|bum|rectum, come .. in wave
    @belly .. hard|tight|tighten .. every|regular, every # minute`,
  movement: `move|movement|kick|wriggle|wiggle|squirm|flutter|roll|jab|nudge|activity|active|stir|budge|peep|hiccup|wriggly|lively`,
  lessMoving: `no|not|never|cant|barely|hardly|less|fewer|reduced|decreased|little|stop|slow|weak|weaker|without|zero|lack .. move|movement|kick|wriggle|wiggle|squirm|flutter|active|activity|stir|budge|peep|wriggly|lively|nudge
    @movement .. less|fewer|reduced|decrease|slow|slower|stop|weak|weaker|fainter|softer|different|change|down|drop|quiet|quieter|gone|off|sluggish
    only .. #1-6|few|once|twice .. @movement, @movement .. only|once|twice, @movement .. not .. same|usual|normal|strong|much|frequent
    not|cant|barely|hardly feel .. @baby|him|her|anything|them|thing, feel nothing
    @baby|he|she|bump|there .. quiet|quieter|sluggish|slow|slower|still_today|lazy|silent|unusually_still|lethargic
    @baby|he|she|bump very|so|really|go|too|been|completely|unusually|awfully|totally still, nothing from @baby|him|her
    usually|normally .. @movement ... nothing|not|but|quiet, kick count ... low|only|nothing|fail|not, @baby|he|she not respond|react
    cold|ice|sugary|juice|poke|prod ... nothing, no|cant .. heartbeat, last .. feel .. @baby|him|her|@movement, when .. last .. @movement
    @movement .. decline, -cant sleep .. kick, -not roll over|yet, -kick .. cover|duvet
    -not|never|cant stop .. move|kick|wriggle|wiggle|squirm, -bowel movement, -@movement .. not stop
    nothing|not_a_thing|not_much|no_sign|not_a_peep from|of him|her|@baby|them, still nothing, no roll|hiccup|jab|nothing|response, pattern|routine .. different|change|off|wrong
    not|stop|barely|hardly .. poke|respond|react|roll|hiccup|dance|boot|thump, not|cant feel .. other|since|today|all|much|it, odd|tiny|faint|occasional|feeble .. @movement, slow down, quiet|quieter|sleepy|still .. than|today|all_day|since
    not .. usual self, not like him|her, usually|normally|always ... @movement ... today|tonight, cant get .. to move|kick, count .. #0-7 .. @hours, wake him|her|@baby up
    @movement|moment|play ... soft|rare|weak|less|few|slow|quiet|feeble|little|reduced|nothing|only_#|not_feel|not_come|not_there, @baby ... calm|sleep|asleep|quiet|silent|still_$ ... inside|day|hour|since|today|before|usual|not_like
    not .. play, quiet .. @belly|inside, fetus .. not, before|usually|normally|used_to ... @movement|play, only #0-6 .. day|hour|today, -year old ... move
    not|cant|never .. think|remember|sure .. feel|move|kick, barely|hardly|no|not|few|fewer|less .. jab|roll|thump|flip|bump|poke, always|usually|normally feel him|her|@baby ... not, @belly so|very|too|really|completely|weirdly still
    # hour .. get|count|feel|reach .. # @movement, jiggle|poke|prod|shake|juice|candy|sugar|oj|chocolate|soda|coke ... nothing, radio silence, @movement ... nothing $|today|since|now|yet, nothing $ .. @movement
    take .. hour .. # @movement`,
  kicks: `kick|fetus, @baby .. move|movement|wriggle|wiggle|active|quiet|quieter|still|sluggish, movement|feel|from .. @baby, no|less|reduced|fewer|decreased movement
    -kick in, -bowel movement
    poke|prod|jiggle .. belly|tummy|stomach|bump, cold|ice drink|water ... lie|side|left, lie on left, flutter|twin
    count .. kick, fetus moment, @baby .. play ... @belly|inside, @baby .. inside
    usually|normally|always ... backflip|somersault|flip|wriggle|kick|dancing|party ... feel|today|quiet
    wriggle|wiggle|flutter, $ movement|kick, # movement|kick, her|his movement
    he|she .. move|kick .. less|slower|differently`,
  swollenFace: `@face|hand|finger .. @swelling, @swelling .. @face|hand|finger, @sudden .. swell|puffy, swell .. @sudden|overnight, ring .. not|cant .. fit|off, cant .. ring .. off|on
    @face|hand|finger ... swell|puffy|puff|balloon
    -@face|hand .. not swell|puffy`,
  highPressure: `high|raised|elevated .. bp|blood_pressure, bp|blood_pressure .. high|raised|elevated|up|spike|#140-260, #140-260 over? #90-160, protein .. @urine, hypertension, have|think|got|is_this|is_it .. preeclampsia|eclampsia`,
  upperBellyPain: `@pain|band ... under|below|beneath .. rib|ribcage|@breast|bra, upper .. @bellyPain, @pain .. upper|top .. right|@belly, rib .. @pain, upper right, epigastric
    @pain ... top|upper right, @pain|heartburn ... rib, heartburn|indigestion .. not .. go|shift|ease`,
  foulLoss: `smell|odour|smelly .. bad|awful|foul|off|rotten|horrible|terrible|strange|weird|funny|disgusting|nasty|death|meat|fishy|vile|gross|wrong|rank|like
    bad|awful|foul|rotten|horrible|terrible|strange|weird|funny|nasty|offensive|strong|disgusting|fishy .. smell|odour
    stink|stinky|reek|stench|smelly|pus|putrid|foul|ooze|infected
    wound|scar|incision|stitches|cut .. red|hot|open|weep|leak|swell|split|burst|apart|angry
    smell|odour ... not normal, dirty|spoilt|spoiled|rotting|dead|sour .. smell|odour, smell ... spoilt|spoiled|rotten|rotting|dead|died`,
};
