export const bleeding = {
  bleeding: `bleed|blood|spotting|spotted|clot|haemorrhage|hemorrhage|lochia, bloody discharge|show|mucus|fluid|water
    red|pink|brown|pinkish|brownish|rusty .. discharge|wipe|stain|stuff|tissue|paper|mucus|streak|fluid|smear|spots|underwear|knicker|pant|liner|pad|toilet|loss
    wipe .. red|pink|brown|pinkish|brownish, bright|fresh red, pass .. tissue|sac, toilet|bowl|water .. red, see red
    -blood test|pressure|sugar|work|type|group|result|count|draw|thinner|orange|flow|level|donation, -give|donate blood
    -nose .. bleed, -gum .. bleed, -bleed gum|nose, -bleed .. gum|nose, -nipple .. bleed, -no|not|without heavy|red|fresh bleed|blood|clot`,
  soaking: `soak|saturate|drench|flood|fill|overflow|sodden|bleed_through|leak_through|go_through|get_through|
    run_through|burn_through|blow_through|blew_through|full|through`,
  quickly: `every|each|per|an|a|in|within|under|after|inside @about? an|a|half|half_an|1|2|1.5? hour
    every|in|within|under|after|inside @about? #|few to|or? #? minute, hourly, in|within minute|second|no_time
    as fast|soon|quick|quickly as, straight away|through, immediately|instantly, back to back, 1 after .. another|other
    not|barely|only last .. hour|minute, last|lasting @about? #1-59 minute, last|lasting @about? an|1|half_an hour, faster than
    -every|after|in #3-48 hour`,
  manyPads: `#3-60 .. @protection ... @today, @today ... #3-60 .. @protection, #2-60 .. @protection .. in|within .. @hours
    whole|entire|full|half pack|packet|box ... @today, #10-60 .. @protection .. day
    -#1-7 .. @protection a|per|each day, -#1-7 day|week|month|year .. @protection, -# hour .. @protection, -day # .. @protection`,
  pouring: `gush|pour|stream|spurt|flood|floodgate|hose|waterfall|tap|faucet|river|bucket|puddle|pool|everywhere|
    profusely|uncontrollably|uncontrollable|torrent|pint|litre|liter|cupful|bloodbath|massacre|squirt|pump
    run|drip|trickle|go|pour .. down .. leg|thigh, all over .. floor|bed|bathroom|sheet|toilet|leg, crime|murder scene
    horror film|movie, cover|soak|drench|sit|lie in blood, stuck pig, cant leave|get_off .. toilet|bathroom|loo|shower|bath
    fill .. toilet|bowl, toilet|bowl .. full, drip|run out, on|onto floor
    -swim|swimming .. pool, -in|to the pool !of, -breast pump`,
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
    bleed|blood ... it not stop|slow, not stop bleed, bleed|blood keep come, bleed .. out of control, bleed .. severe|extreme|excessive`,
  habitual: `always|usually|usual|normally|typically|tend|generally|history|often|sometimes|occasionally
    every|each|most month|cycle|period|time, for year|month, since .. teen|teenager|school, period are, periods have been
    -than usual|normal|normally, -than .. usually|normally, -always ultra|pad|night|maxi|overnight`,
};
