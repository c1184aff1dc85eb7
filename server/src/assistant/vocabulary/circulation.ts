/** The heart, the lungs, the veins and the brain. */
export const circulation = {
  dizzy: `dizzy|dizziness|lightheaded|woozy|giddy|vertigo|wobbly|unsteady|swimmy, light headed, room|head|everything|world .. spin|swim|sway
    feel|going|so|bit|really|and|very|am faint, about|going|might|could|gonna to? pass_out|faint|collapse|black_out, see star
    -faint line|positive|pink|smell|second`,
  shocked: `pale|clammy|ashen|grey_skin|pallor, cold sweat, white as, look|go|turn white|grey, lip .. blue|white|grey
    heart|pulse .. race|pound|fast|hammer|thump, racing|rapid|fast|pounding heart|pulse|heartbeat, palpitation, so|very|really|too|feel|and weak, shaky, -pale pink|yellow|brown|blood`,
  fainted: `faint|collapse|unconscious|unresponsive|syncope|blackout|swoon, pass|past|black clean? out, keel over, out cold
    lose consciousness, not conscious|responding|responsive, knock myself? out, everything|vision|world|it .. go|turn|fade to? black|dark|white
    wake|come_to|come_round|come_around|find .. on|off .. floor|ground|tile|pavement, come to|round|around .. people|blood|later, next thing .. floor|ground|know
    hit floor|ground|deck, leg|knee .. give way|out, leg|knee buckle, cant|not wake her|him|them, she|he not wake|come_round, drop|slump|crumple .. floor|ground
    was out for .. second|minute, not remember fall, fall .. not remember, go down like, go limp|floppy
    -faint .. line|positive|pink|smell|odour|test|cramp|spotting|brown|mark|streak, -line|test|positive .. faint, -blackout curtain|blind, -collapse|pass_out .. into|on|in|onto bed|sofa|couch
    was|been|were out for @about? #|few|minute|second|bit|while, out like a light ... bring|floor|shop|work|fall, bring me|her round|around, come|came round|to $|with|on|in|and|at|lying, leg went|go $|and|from|under
    wake .. with .. people|everyone|paramedic .. around|over|standing, next thing i know|remember, lose .. minute|second|time .. floor, go down .. shop|work|kitchen|bathroom|shower, have .. funny turn, lights go out, not know how .. floor|there|down, end up on floor|ground, catch me .. fall, fall .. unconscious
    -pass out leaflet|flyer|sweet|paper|card|invite|invitation, -routine|plan|diet|business|schedule|relationship|marriage|deal .. collapse, -faint idea|hope|chance|of_heart
    slumped, lose .. conscience|sense|knowledge|conscious, eye .. go dark|black, next .. remember, was gone for, open .. eye|them ... lie|floor|ground|road, see|find myself .. ground|floor, pour|splash|sprinkle .. face ... wake, water ... face .. wake
    just|suddenly fall $|down|and|over, fall down .. sudden|suddenly|dizzy|not, dizzy ... fall, regain .. conscious|consciousness|sense
    -pass out from|of college|school|university, -pass out parade, -colour|mark|ink|print|signal .. faint, -power|electricity|nepa|us|city blackout
    wake|come_to|come_round .. on|in .. carpet|rug|lino|concrete|grass|sidewalk|road|aisle|stair|hallway|tub|mat, was out @about? #|few second|minute|sec, drop|fall|go_down like .. sack|stone|brick|log|fly|ton, ko|faceplant|face_plant, stand up ... wake up
    -pass out test|paper|homework|worksheet|snack|candy, -collapse calendar|view|menu|list|section
    @person|mum|sister|daughter ... not wake up|$, just drop $|and|to|down, cant wake|rouse @person|mum|sister|daughter`,
  seizure: `seizure|convulse|convulsion|seizing|fitting_on|epileptic_fit, have|having a fit, start|is|was|been fitting, jerk|shake|twitch .. uncontrollably|floor, eye .. roll back, foam .. mouth
    sort|kind|type of fit, have .. fit $|and|on|in|this|just|last, go stiff|rigid .. shake|jerk, jerking
    get|got|throw|having fits, fits come|start|just`,
  chestPain: `@chest .. pain|painful|hurt|ache|tight|tightness|pressure|heavy|crush|squeeze|stab|discomfort|agony|burn
    pain|ache|tight|tightness|pressure|heaviness|weight|crush|squeeze|stab|elephant|band|sharp|sit|knife .. @chest, heart attack
    @pain|sharp .. when|every_time|to|with|on|if .. breathe|inhale, breathe .. hurt|painful|stab, @pain .. down|into .. left_arm|jaw
    -heart burn, -nearly|almost .. heart attack, -heavy heart, -heart .. heavy, -heart ache for
    pinch|prick|pang|oppression|stitch|catch|twinge|throb .. @chest, @pain|pinch ... in|on @chest, -blouse|bra|top|dress|shirt .. tight .. @chest`,
  breathless: `breathless|breathlessness|gasp|wheeze|suffocate|dyspnea, pant for air|breathe, i|she choke
    cant|barely|hardly|not .. breathe, short|shortness|out of? breathe, hard|trouble|difficult|difficulty|struggle|problem|fight|effort .. breathe|air
    cant|not .. get|catch|enough .. air|oxygen, breathe .. hard|difficult|fast|shallow|laboured|labored|struggle|weird|funny|rapid|short, puffed out, air hunger, lip .. blue, blue lip
    -breathe exercise|technique
    out of puff, cant .. finish|speak|say .. sentence, cant .. deep|full|proper breathe, cant fill lung, breathe .. straw, panting, no air|puff, lung .. not fill|work
    cant .. take|get|draw|find .. air|breathe, lack|missing|without|no|need .. air, falta el aire, breathe .. cut|cease|seize|stop|short|heavy|not_come, air .. not .. enter|come|go`,
  coughingBlood: `cough|spit|hack|vomit|throw_up|puke .. blood|bloody|red|pink|coffee_ground, blood .. cough|phlegm|sputum|vomit|spit|sick, cough ... blood
    cough ... red|pink|rust|rusty|clot`,
  hotOrRed: `hot|warm|warmer|hotter|red|redness|purple|blue|discoloured|discolored|shiny|heat, -hot flush|flash|water|weather|bath|day, -heat pad
    boiling|burning|roasting|fire|angry`,
  sickLimb: `calf|@oneLimb ... @swelling, @swelling .. calf|@oneLimb, calf|@oneLimb ... @hotOrRed, @hotOrRed .. calf|@oneLimb
    @leg|arm is|feel|look|go|have .. @swelling, @swelling .. leg|arm|thigh, @leg .. swell
    -both .. @limb .. @swelling, -@leg are .. @swelling
    cant .. zip|fit|get .. boot|shoe|jean ... 1|left|right, @leg .. twice|double .. size, 1 ankle|foot ... @swelling, cant .. weight on .. leg|calf`,
  clotRisk: `pill|patch|ring|nuvaring|yasmin|yaz|microgynon|rigevidon|evra|xulane|sprintec|marvelon|cilest|gedarel|loestrin|contraceptive|
    contraception|estrogen|oestrogen|hrt|bc|flight|flew|plane|haul|birth_control|long_drive|@pregnant|@afterBirth|@afterProcedure`,
  numb: `numb|numbness|weak|weakness|tingle|tingly|paralysed|limp|floppy|dead|heavy|useless|pins_and_needles, no|lose .. feeling|sensation|strength|grip
    no power|force|life, power .. go|gone, drag`,
  oneSidedWeakness: `@oneSide|@oneLimb|arm|@face .. @numb, @numb .. @oneSide|@oneLimb|arm|face, @oneSide .. @limb|face|body .. @numb
    @face .. droop|droopy|drop|lopsided|crooked|uneven|wonky|sag|slack|twisted|frozen|fall|slump|slide, droop|droopy|lopsided|crooked|wonky|uneven .. @face
    cant .. lift|raise|move|feel|use|control .. arm|hand|leg|@oneSide|@face, @limb|@oneSide|@face .. not|stop .. work|move|lift|respond, drag .. leg|foot, cant smile|grip
    -eye .. heavy, -eye drop, -dead .. eye, -eyelid .. heavy
    keep drop .. left|right|1 hand, dribble|drool .. @oneSide, half .. face|body|mouth .. not|strange|funny|weird, -numb .. dentist|filling|injection
    face|mouth|smile|lip .. to|on 1|left|right side !of, mouth|face|smile|lip .. bent|bend|twist|deviate|turn|pull|shift|tilt, paralysed, cant hold .. glass|cup|pen|phone|thing|anything|spoon, @oneLimb ... not work|move|obey|respond, -sleep paralysed
    -jaw drop
    face|arm is|go|fall sleeping|asleep`,
  speechTrouble: `slur|slurry|garbled|gibberish|aphasia, word|speech|sentence .. jumbled|muddled|wrong|scrambled|mixed|weird|funny|strange|nonsense|off|mush
    cant|trouble|difficulty|struggle|hard .. speak|talk|get_words|form_words|find_words|get_my_words|find_my_words|get_the_words|form_a_sentence !to|about|with
    word .. not .. come|make, sound drunk, talk|speak funny|weird|strangely|nonsense, cant understand .. say|people|word
    mouth|tongue .. not|cant .. word|work|form|say, cant .. word out, wrong word, not understand me|her|what, cant .. say .. name|word, cant .. read|type|write .. sudden|suddenly|properly, talk .. no|not .. sense
    talk|speech|voice|word|speak .. not clear, talk|speech|word|answer|sentence .. rubbish|nonsense|unclear|heavy|thick, tongue .. heavy|twist|thick, @sudden .. not understand`,
  sightTrouble: `vision|sight|eyesight|eye|everything .. blur|blurry|fuzzy|funny|weird|double|spotty|hazy|flash|sparkle|sparkly|off|wavy|strange|cloudy|change|disturbed|problem|flicker|dark|odd|swim
    blur|blurry|fuzzy|double|tunnel|funny|weird|spotty|hazy|change|disturbed .. vision|sight|eyesight, blurry|floater|aura|zigzag|sparkle|zig_zag|squiggle
    see|seeing .. spots|spot|star|flash|light|dot|double|speck|line|glitter, flash|flicker|twinkle light, spots|dot|flash|light|star .. vision|eye, cant see|focus properly|straight|clearly|well|right|eye, visual
    -see .. line .. test, -dark circle
    fly|flies|spark|mosquito|firefly|fog|cloud|shadow ... eye|vision|sight, all|everything .. foggy|dim|misty, see .. foggy|dim|blur|cloudy
    glitter|static|snow|shimmer|speck|squiggle|line|ring|halo|blob|patch .. vision|sight|eye, screen|word|text .. blurry|swim|fuzzy
    light|flicker|flash ... vision|sight`,
  sightLoss: `lose|loss .. vision|sight|eyesight, vision|sight|eyesight .. go|loss|lose|black|disappear|missing, go|am|is|suddenly blind, blind in, cant see out|from|anything|$|in|on|properly
    double vision, see double, curtain|shadow .. eye|vision, @sightTrouble .. 1|left|right eye
    curtain|shadow|shutter|veil ... see|vision|eye|sight, half .. see|vision|sight, only see half|part|1, 1|left|right eye .. dark|black|go|blurry|not_work|blind, see 2 of, blind spot
    see .. 2 time, see .. double`,
  offBalance: `lose|no .. balance|coordination, cant walk straight, keep fall|drop over|thing, stumble|stagger
    cant .. balance`,
};
