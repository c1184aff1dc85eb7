/** How bad, how sudden, how lasting and on which side. */
export const degree = {
  extreme: `severe|severely|unbearable|unbearably|excruciating|agony|agonising|agonizing|intolerable|
    extreme|extremely|intense|horrendous|horrific|crippling|blinding|torture|unreal|insane|unimaginable|
    brutal|violent|searing|indescribable|ungodly|debilitating|paralysing|unmanageable|immense|hellish
    worst, #8-20 out of 10, -#0-6 out of 10, -agony aunt, pain .. #8-10 $, off the? chart|scale, through the roof
    worse than labour|labor|childbirth|birth|anything|ever|contractions|give_birth
    never .. feel|have|experience|hurt|know|been .. like_this|this|such|so_much|so_bad|as_bad|like_it
    never .. this bad|much|painful, nothing like .. before|usual|normal, not like .. normal|usual
    cant bear|handle|take|stand it|this|pain, so|this|that much pain, most pain|painful
    this not that|normal|period|cramp|like, different .. any|usual|normal .. pain|cramp, rip|tear|split|cut .. in half|2|apart, want to die .. pain, like .. labour|labor|give_birth, beyond|horrifying|unbelievable|blinded, never know pain
    #8-10 of|on|over 10, cant|not bear|tolerate|support|endure|resist|withstand, insupportable|atrocious|unsupportable|terrific, bahut tez, die of|from|with pain
    pain .. #8-11 $|and|right|now|at|easily|maybe, solid|easily|at a #8-10`,
  strong: `@extreme, bad|badly|terrible|awful|horrible|strong|sharp|stabbing|pounding|splitting|banging|
    massive|throbbing|killer|killing|nasty|serious|thumping|worse|huge|major|raging|crushing
    too|so|very much, very strong|hard, serious|seriously, sotay`,
  knifeLike: `stab|knife|rip|tearing|burst|rupture|explode|twist|pop|snap|shred, hot poker, tear apart|open|inside`,
  sudden: `sudden|suddenly|abrupt|abruptly|instantly|instant|thunderclap
    out of nowhere|blue, from nowhere, all at once, in|within second, come on fast|quick|quickly
    wake me|her up? !for, just hit|start, hit me like, no warning, # minute ago
    of sudden, from 1 moment, at once, just now, in a moment|flash|instant`,
  lasting: `constant|constantly|persistent|continuous|nonstop|relentless|unrelenting|steady
    not|never|cant .. go_away|stop|ease|shift|budge|let_up|lift|settle|subside|improve|quit|pass|shake|rid|better
    not go|going $|and|even|with|despite, non stop, all day|night|morning|evening|afternoon|weekend, for|since .. hour|day|yesterday
    since last|this night|morning, get|getting worse, worse and worse, worsening, @unrelieved`,
  unrelieved: `@pills .. not|nothing|barely .. touch|help|work|shift|dent|anything|difference|ease|budge
    @pills do|did|does nothing, nothing .. help|work|touch|ease|shift, even with|after|on .. @pills, despite .. @pills`,
  incapable: `cant|barely|hardly stand|walk|move|straighten|talk|speak|breathe|uncurl|get_up|sit_up|stand_up
    cant get off|up_off|up_from floor|toilet, cant stand|sit .. straight|upright
    double|doubled|keel|bent|hunch|fold over|double|in_half, curl .. floor|ground|ball, fetus position
    on|to .. floor|ground, on all 4, on hand and knee, on|to knee, scream|writhe|crawl|howl|wail|shriek
    cry|sob|tear|vomit|sick|throw_up|shake|sweat .. from|with|in|because_of pain, make me|her vomit|throw_up|sick|scream|puke
    so bad .. vomit|throw_up|sick|puke|cry|faint, hurt|painful to walk|stand|move|breathe
    -cant stand !up|$|straight|or|and|upright|from|because|without|for|with|at|it|i|anymore|properly
    -pelvic floor, -scream at, -want to scream, -could scream
    cant get off|up .. floor|toilet|loo, cant get up, cant get out of bed .. pain, stop me|her .. track, take|knock .. breathe|wind away|out, bite|biting .. pillow|towel, cant .. lie|keep|sit still, cant .. comfortable .. any, rock back, carry me|her, drop me|her
    fold|bent in 2, roll .. floor|bed|ground, cant waka|sit|rise|lie|turn|get_out, cry|shout|weep .. pain
    fold .. 2|half
    double up $|and|with|in|from`,
  oneSide: `1|left|right .. side|sided|half, half of? face|body, on left|right, lower left|right, unilateral`,
  oneLimb: `1|left|right of? lower|upper? @limb, calf|leg .. than .. other, @leg .. other 1|@leg, behind knee`,
  swelling: `swell|puffy|puff|puffed|balloon|bloated_face|oedema|edema|fat|bigger|larger|huge|thicker|enormous
    blow|blown|blew up, twice|double .. size, like sausage|balloon, ring .. not|cant .. fit|off, cant .. ring off|on, ring .. stuck|tight`,
};
