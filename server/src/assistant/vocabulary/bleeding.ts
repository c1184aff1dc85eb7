export const bleeding = {
  bleeding: `bleed|blood|spotting|spotted|clot|haemorrhage|hemorrhage|lochia, bloody discharge|show|mucus|fluid|water
    red|pink|brown|pinkish|brownish|rusty .. discharge|wipe|stain|stuff|tissue|paper|mucus|streak|fluid|smear|spots|underwear|knicker|pant|liner|pad|toilet|loss
    wipe .. red|pink|brown|pinkish|brownish, bright|fresh red, pass .. tissue|sac, toilet|bowl|water .. red, see red
    -blood test|pressure|sugar|work|type|group|result|count|draw|thinner|orange|flow|level|donation, -give|donate blood
    -nose .. bleed, -gum .. bleed, -bleed gum|nose, -bleed .. gum|nose, -nipple .. bleed, -no|not|without heavy|red|fresh bleed|blood|clot
    red|pink|brown|crimson|scarlet .. on|in|when .. roll|loo|toilet|sheet|bed|gusset|@clothes, pass .. something|lump|chunk|stringy, stain .. @clothes
    -eyeliner|mascara|lipstick|ink|dye|colour|makeup|pen .. bleed
    start|been|begin|still|am to? spot $|and|today|again|this|a|since`,
  soaking: `soak|saturate|drench|flood|fill|overflow|sodden|bleed_through|leak_through|go_through|get_through|
    run_through|burn_through|blow_through|blew_through|full|through`,
  quickly: `every|each|per|an|a|in|within|under|after|inside @about? an|a|half|half_an|1|2|1.5? hour
    every|in|within|under|after|inside @about? #|few to|or? #? minute, hourly, in|within minute|second|no_time
    as fast|soon|quick|quickly as, straight away|through, immediately|instantly, back to back, 1 after .. another|other
    not|barely|only last .. hour|minute, last|lasting @about? #1-59 minute, last|lasting @about? an|1|half_an hour, faster than
    -every|after|in #3-48 hour`,
  manyPads: `#3-60 .. @protection ... @today, @today ... #3-60 .. @protection, #2-60 .. @protection .. in|within .. @hours
    whole|entire|full|half pack|packet|box ... @today, #10-60 .. @protection .. day
    -#1-7 .. @protection a|per|each day, -#1-7 day|week|month|year .. @protection, -# hour .. @protection, -day # .. @protection
    #3-20 time ... in #1-4 hour ... @protection, @protection .. #3-20 time .. #1-5 hour, @protection .. #3-20 time .. since|this|tonight
    go|soak|burn|get through #4-40 ... since|@today|in_#_hour`,
  pouring: `gush|pour|stream|spurt|flood|floodgate|hose|waterfall|tap|faucet|river|bucket|puddle|pool|everywhere|
    profusely|uncontrollably|uncontrollable|torrent|pint|litre|liter|cupful|bloodbath|massacre|squirt|pump
    run|drip|trickle|go|pour .. down .. leg|thigh, all over .. floor|bed|bathroom|sheet|toilet|leg, crime|murder scene
    horror film|movie, cover|soak|drench|sit|lie in blood, stuck pig, cant leave|get_off .. toilet|bathroom|loo|shower|bath
    fill .. toilet|bowl, toilet|bowl .. full, drip|run out, on|onto floor
    -swim|swimming .. pool, -in|to the pool !of, -breast pump
    nothing .. hold|contain|stop|absorb, sit|stuck|stay on toilet|loo, sit .. in bath|shower|tub, bath|beach|hand towel, wring|dripping|splash|splatter
    -street|road|house|area|town .. flood
    in|into|fill .. shoe|sock|boot, -inbox|email .. flood
    run|drip|trickle|pour down, murdered|slaughter|slaughterhouse|abattoir|butcher|carnage`,
  bigClots: `clot|chunk|lump_of_blood ... golf|fist|lemon|plum|egg|orange|palm|tennis|lime|apple|hand|baseball|grapefruit|liver|pong|kiwi|peach
    golf|fist|lemon|plum|egg|orange|palm|tennis|lime|apple|hand|baseball|grapefruit .. clot
    huge|massive|giant|enormous|gigantic .. clot|chunk`,
  veryHeavy: `very|really|so|super|extremely|insanely|crazy|incredibly|ridiculously|too|way|unusually|abnormally|scary|mega|dangerously|stupidly|seriously|terribly|this heavy|heavier
    heavier .. ever|life, much|lot heavier, heavy af|as, @sudden .. heavy|heavier`,
  muchBlood: `so_much|too_much|this_much|lot|load|ton|tonne|heap|mass|huge_amount|massive_amount|bucket of? blood|bleed
    bleed|bleeding lot|load|ton|heap|so_much|too_much|this_much|badly|bad|out|heavy|hard|like_crazy|like_mad|like_hell|nonstop|non_stop|to_death
    lose .. lot|much|load|ton .. blood, severe|massive|extreme|excessive|major|uncontrolled|serious .. bleed|blood_loss
    haemorrhage|hemorrhage|haemorrhaging|hemorrhaging|hemoraging, never .. bleed|blood .. this|so|like, more blood than
    cant .. stop|control|slow|stem|keep_up .. bleed|blood|flow, bleed|blood .. not|never .. stop|slow|let_up|ease
    bleed|blood ... it not stop|slow, not stop bleed, bleed|blood keep come, bleed .. out of control, bleed .. severe|extreme|excessive
    cant .. bleed|blood|flow .. control|stop|slow, bleed|blood .. still come|pour|gush`,
  habitual: `always|usually|usual|normally|typically|tend|generally|history|often|sometimes|occasionally
    every|each|most month|cycle|period, for year|month, since .. teen|teenager|school, period are, periods have been
    -than usual|normal|normally, -than .. usually|normally, -always ultra|pad|night|maxi|overnight
    -always|usually|usual|normally|typically|generally|period_are ... but|now|today|tonight|this_time|this_1`,
  /** Bleeding that she describes without naming blood. */
  unnamedFlow: `pour|gush|flood|stream|run|fall|drip out of me|her, it|and|am|still|keep gushing|pouring !rain|with_rain|down|outside, gush .. when|every_time, like tap|faucet|waterfall|hose
    it .. down my|her leg, it not stop come|pour|flow, nothing .. hold|absorb it
    bathroom|bed|toilet|floor .. like .. murder|murdered|crime|horror|massacre|slaughter`,
  /** Loose words for a lot, which count only near blood or pads. */
  abundant: `abundant|copious|excessive|rush|nonstop|non_stop|continuously|like_water|like_urine|too_much|so_much|plenty, fill .. fast|quick|quickly, not .. control|controlling|slow|reduce|stop, out of control, wet .. bed|everything|floor
    fully|completely|totally wet|full|soak, very big clot`,
};
