export const illness = {
  feverReading: `#38.01-38.99|#39.01-39.99|#40.01-40.99|#41.01-41.99|#100.01-100.99|#101-107 !week|kg|kilo|lb|lbs|pound|day|mg|bpm|over|year|percent|cm
    temperature|thermometer|fever|reading|running ... #38-43|#100-107 !week|year, #38-43|#100-107 degree|c|f|celsius|fahrenheit|temperature|fever
    -pulse|rate|bpm|weigh|weight|bp .. #
    hundred and? #1-6 !pound|dollar|day, #30 #8-9 point|degree|and_a_half, temperature|fever .. #30 #8-9`,
  fever: `@feverReading, fever|feverish|febrile|pyrexia|chills|shiver|shivery|rigor
    high|raised|spike|run|have_a|got_a|with_a|and_a temperature, temperature .. high|spike|soar|climb|rise|sky|shot, burn|boil|roast up
    hot and cold, hot to touch, boiling|roasting|burning hot, teeth chatter, freezing .. sweat|hot|boiling, cant get warm, i|she|skin|forehead boiling|roasting|on_fire
    -hay|baby fever, -basal .. temperature, -temperature .. #35-37.9|#96-99.9
    body .. hot|burning, hot body, high temperature, temperature .. serious, serious temperature`,
  nausea: `nausea|nauseous|nauseated|queasy|sickness|sicky, feel sick, off food`,
  vomiting: `vomit|puke|barf|spew|hurl|retch|heave|chunder|throw_up|chuck_up, be|being|been sick, sick #|everywhere|twice|all|again, bring .. up`,
  cantKeepDown: `cant|not|barely|hardly|nothing|never .. keep|hold|stay ... down, cant|not .. keep|hold|stay anything|water|fluid|food|nothing in
    everything|anything|water|sip|drink|fluid ... come|bring .. back|up, @vomiting .. everything|constantly|nonstop|non_stop|blood|bile|all_day|all_night|water|every_hour
    cant|not stop @vomiting, @vomiting .. not stop, @vomiting .. #5-99 time|x, severe|constant|violent|nonstop|uncontrollable|relentless|extreme .. @vomiting|sickness
    @vomiting .. for|since .. day|hour|yesterday, hyperemesis|hg, cant .. drink|sip .. anything|water|since|for|without, not drink|sip anything|since|for, cant drink $|or
    come|bring straight|right? back up, even .. water|sip|ice|saliva ... @vomiting|up, cant .. keep .. down, head .. in|down|over toilet|bucket|bowl ... day|since|hour, @vomiting ... cant .. drink|sip|water
    not .. sip|drop|water|food|thing .. stay|remain, nothing stay|remain, all|everything|whatever .. drink|eat ... throw|@vomiting|come_out|back|return, cant .. retain
    @vomiting .. every|each sip|drink|thing|time_i_drink|#, #12-99 hour .. @vomiting, #2-9 day of .. @vomiting`,
  driedOut: `dehydrated|dehydration|ketone, not|barely|hardly|cant|stop .. @urine .. since|all|in|for|today|hour, barely|hardly @urine, dark|brown @urine, @urine .. dark|brown`,
  diarrhoea: `diarrhoea, the runs|shits, loose|watery stool|poo|poop, upset stomach`,
  rash: `rash|sunburn|sunburnt|sunburned|blotchy|blotch|mottled|hives, skin|palm|sole|hand|feet .. peel|red, red .. all_over|skin|palm|patch|body`,
  fluLike: `flu|fluey, body|muscle .. ache|achy|pain|hurt, ache|achy|hurt .. all_over|everywhere, hit by .. truck|bus|train`,
  veryIll: `really|very|so|extremely|seriously|super|terribly|incredibly|violently|suddenly|deathly ill|unwell|poorly
    feel awful|terrible|horrendous|dreadful|horrible|like_death|rough|unwell|ill, never feel .. ill|sick|unwell|bad, sicker, really|very|so sick !of`,
  confused: `confused|confusion|disoriented|disorientated|delirious|incoherent|drowsy|hallucinate|dazed
    not make .. sense, out of it, not know where .. am|is, cant stay awake, cant think straight, talk nonsense|rubbish|gibberish
    -confused about|by|with|on|if|whether|as|how|why|what, -it|that|this|cycle|period not make .. sense`,
  leftIn: `forgot|forgotten|forget|left|old|lost|stuck|same ... @inserted, @inserted ... since|overnight|forgot|forgotten|stuck|days|all_night|#10-99_hour`,
  toxicShock: `tss, toxic shock, -what|sign|symptom|avoid|prevent|risk|about|how .. tss|toxic_shock`,
};
