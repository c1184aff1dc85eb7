/** Never denied by themselves: in "not felt the baby move", the baby is still there. */
export const things = {
  period: `period|menstruation|menstrual|menses|flow|monthlies|aunt_flo|shark_week, time of month`,
  belly: `belly|stomach|tummy|abdomen|abdominal|abdo|pelvis|pelvic|womb|uterus|uterine|ovary|ovarian|
    gut|bump|groin|navel|insides|flank|hip|rib|ribcage|appendix|tube|kidney
    left|right|1|my|her side, lower|low|bottom left|right, low down`,
  head: `head|skull|forehead|temple|brain`,
  chest: `chest|lung|heart|breastbone|sternum, -chest binder|acne|hair`,
  breast: `breast|boob|nipple|tit|boobies`,
  genitals: `vagina|vaginal|vulva|labia|vag|fanny|crotch|privates|genital|clit|pussy, down there|below
    private|lady part|bit|area, between leg`,
  urine: `pee|peeing|wee|weeing|urine|urinate|urination|piss
    peed`,
  leg: `leg|calf|thigh|shin|knee`,
  limb: `@leg, arm|forearm|ankle|foot|hand`,
  face: `face|facial|mouth|lip|smile|cheek|eyelid|eye|tongue|jaw`,
  protection: `pad|tampon|towel|cup|mooncup|divacup|diva|disc|napkin|tampax|kotex|lillet|playtex|maxi|
    bodyform|nappy|supers|ultras|overnights|protection|product|tena|thinx|always_ultra|super_plus
    period pant|underwear|knicker
    -heat|heating pad, -cup of !blood, -tea|coffee cup
    whisper|stayfree|sofy|cloth|rag|compress|libresse|carefree|modess|sanitary|pampers`,
  clothes: `jean|trouser|pant|legging|clothes|clothing|short|skirt|dress|pyjama|pajama|pj|jogger|sheet|
    bed|mattress|bedding|sofa|couch|seat|chair|underwear|knicker|undies|panties|everything|sweatpants
    bedsheet|wrapper|saree|salwar|uniform|nightie|gown`,
  inserted: `tampon|tampax|mooncup|divacup|softcup|lillet|playtex|lunette|saalt|diaphragm|flex_disc
    menstrual|period|diva|moon|my|her cup|disc|sponge, cup|disc|sponge in|inside|out|overnight|stuck
    left|forgot|use|wear|remove cup|disc|sponge, lil let`,
  baby: `baby|fetus|bump|bean|twin|bambino|little_1|little_man|little_girl|little_guy|lo`,
  child: `baby|newborn|son|daughter|child|kid|children|toddler|infant|twin|little_1`,
  pills: `pill|tablet|medicine|painkiller|paracetamol|acetaminophen|tylenol|panadol|ibuprofen|advil|
    nurofen|motrin|aspirin|naproxen|aleve|midol|feminax|codeine|codamol|cocodamol|tramadol|oxy|oxycodone|
    morphine|xanax|valium|diazepam|benzo|sertraline|zoloft|prozac|fluoxetine|citalopram|lexapro|
    antidepressant|zopiclone|ambien|benadryl|propranolol|amitriptyline|quetiapine|lithium|insulin|
    prescription|capsule|sleeper|mefenamic|ponstan|buscopan|percocet|vicodin|pain_relief|pain_killer`,
  person: `he|they|she|him|someone|guy|man|men|boy|bloke|lad|dude|boyfriend|husband|partner|ex|date|
    fiance|hubby|friend|mate|stranger|boss|manager|coworker|colleague|teacher|coach|uncle|dad|father|
    stepdad|stepfather|brother|stepbrother|cousin|grandad|grandpa|neighbour|neighbor|roommate|flatmate|
    housemate|landlord|driver|doctor|client|girlfriend|wife|tutor|therapist|relative
    lecturer|professor|oga|pastor|priest|master|sir|senior|classmate|supervisor|in_law|customer|officer`,
  sexAct: `sex|sexual|sexually|oral|anal|blowjob|handjob|penetrate|penetration|finger_me|fuck_me|grope|
    condom|penis|dick|naked|undress|nudes|hookup|intimate
    hook up, sleep with, inside|in|into me|her, on top of me|her, touch me|her|him, put it|myself in
    do|did|doing stuff|thing|something|it to|with me|her|him, give head, go down on, in bed, touch @genitals|@breast
    hand .. up|down|under|in|inside skirt|pant|top|shirt|dress|underwear|trouser|knicker|bra
    take|pull|rip .. clothes|pant|underwear|knicker|trouser off|down, have his way
    have|do|make|physical|intimate relation|relations|love, sleep with, have his way, @person do it, bed me, use me|her|my_body, my body, private part, remove .. clothes`,
  hours: `hour|minute|hourly, half hour`,
  about: `about|around|like|almost|nearly|over|under|roughly|maybe|only|just|less_than|more_than|barely`,
  today: `today|tonight|now|overnight|lunch|lunchtime|breakfast|dinner|noon|midnight|already
    this morning|afternoon|evening, last night, since wake|#, since i wake, # @hours
    since morning|yesterday|afternoon|evening|night|last, this am|pm, right now, yesterday
    -every @about? #_to|#? # @hours`,
};
