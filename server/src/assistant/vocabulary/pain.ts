export const pain = {
  pain: `pain|painful|hurt|ache|achy|achey|aching|cramp|crampy|sore|soreness|tender|agony|throb|stab|twinge|
    spasm|killing_me|excruciating|stomachache|bellyache|tummyache|backache`,
  bellyPain: `@belly .. @pain|@knifeLike, @pain|@knifeLike .. @belly, @pain ... in|on|under|across|around .. @belly
    cramp|stomachache|bellyache|tummyache, @period .. @pain, @knifeLike .. inside
    -leg|calf|foot|toe cramp, -cramp in .. leg|calf|foot
    endo|endometriosis|cyst|fibroid ... @pain`,
  /** Pain that is plainly somewhere other than the belly, or not of the body. */
  painElsewhere: `@breast|tooth|teeth|throat|ear|emotional|@urine .. @pain, @pain .. @breast|tooth|throat|ear|@urine, @headache`,
  rigidBelly: `@belly .. rigid|board|rock|stone|guarding, rigid|rock_hard .. @belly, @belly hard, hard .. belly|stomach|tummy|abdomen
    cant .. touch|press .. @belly
    @belly .. hard like|as, @belly .. wood|drum`,
  shoulderPain: `shoulder .. @pain, @pain ... shoulder, shoulder tip, tip of shoulder`,
  headache: `headache|migraine, @head .. @pain|pound|split|bang|thump|explode|burst|pressure|kill
    @pain|pound|pressure|explosion|pop|bang .. @head
    @pain ... in|of @head`,
  blowToHead: `thunderclap, hit|struck|kick|smack|whack .. @head .. bat|hammer|brick|sledgehammer|something|axe
    bat|hammer|brick|sledgehammer|axe|lightning|bomb .. @head, something .. pop|burst|snap|explode .. @head
    explosion .. @head, @head .. exploded $, like .. hit|kick|struck .. @head
    @head explode, @headache ... in @about? #|few? second`,
  stiffNeck: `stiff neck, neck .. stiff|rigid, cant .. move|bend|turn neck`,
};
