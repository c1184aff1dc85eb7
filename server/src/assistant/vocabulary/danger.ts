/** What sounds dangerous, whether or not it fits a situation. */
export const danger = {
  alarm: `ambulance|paramedic|sepsis|septic|anaphylaxis|anaphylactic|meningitis|appendicitis|torsion|poisoned|sos, call|ring|dial 999|911|112
    emergency !contraception|contraceptive|pill|coil|iud|method|c|caesarean|cesarean|contact|fund|section, go|take|get|need|rush .. er|hospital now|$|tonight|right|or|for_this
    think|feel|scared|afraid|am|is .. going to die, think|scared|afraid .. i|she die, am i die, life threatening, something .. seriously|very|really|terribly|badly wrong, impending doom
    need help now|urgently|immediately|fast|asap|right_now, cyst|appendix|tube|ovary .. burst|rupture|twist, rupture|burst cyst|appendix
    throat|tongue|airway .. close|swell|tight, cant swallow, allergic reaction .. bad|severe|face|lip, turn|go blue, not breathe
    black|tarry stool|poo|poop, rash .. not fade|blanch, skin|eye .. yellow, cant @urine $|at|for|since|and, carbon monoxide
    hear|hearing voice, voice .. tell me, see thing .. not there, psychosis|psychotic, not eat|eaten .. #3-30 day|week`,
  violence: `@person hit|beat|punch|punched|kick|strangle|choke|slap|stab|shove|headbutt|smack|batter|throttle|bit|throw|drag|hurt me|her|my
    threaten|going|try|want|will .. kill me|her|us, hand .. around|round|on .. neck|throat, domestic violence|abuse, abusive, lock me|her in
    scared|afraid|terrified|frightened .. of husband|boyfriend|partner|him|ex|dad, not safe .. home|here|him, unsafe .. home, in danger, fear for .. life, @person .. have .. gun|knife
    -@baby|he|she kick me|my, -@pain|it|this|they|period .. kill me, -they|she hurt my
    -mum|dad|parent|teacher|boss .. going to kill me`,
  accident: `fall|slip|trip|tumble .. stair|step|down|over|ice|ladder|shower|bath|hard|@belly, have a fall, car|road|bike accident|crash, crash|rear_ended, hit|bang|knock|blow|kick|punch|elbow .. in|on|to @belly, land .. on @belly, hit|bang belly|stomach|bump`,
  headInjury: `hit|bang|smack|crack|whack|knock head, head injury|wound, concussion`,
  /** Too little alone, but enough beside a pregnancy or a sudden change. */
  worry: `something .. wrong|not_right|off, not feel right, can it|this wait, should i .. call|ring|go_in|hospital|triage, terrified|petrified|panicking, please help, help me, getting worse, never .. happen|have .. before, maternity unit|triage`,
};
