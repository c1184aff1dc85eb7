/** How bad, how sudden, how lasting and on which side. */
export const degree = {
  extreme: `severe|severely|unbearable|unbearably|excruciating|agony|agonising|agonizing|intolerable|
    extreme|extremely|intense|horrendous|horrific|crippling|blinding|torture|unreal|insane|unimaginable|
    brutal|violent|searing|indescribable|ungodly|debilitating|paralysing|unmanageable|immense|hellish
    worst, #8-20 out of 10, pain .. #8-10 $, off the? chart|scale, through the roof
    worse than labour|labor|childbirth|birth|anything|ever|contractions|give_birth
    never .. feel|have|experience|hurt|know|been .. like_this|this|such|so_much|so_bad|as_bad|like_it
    never .. this bad|much|painful, nothing like .. before|usual|normal, not like .. normal|usual
    cant bear|handle|take|stand it|this|pain, so|this|that much pain, most pain|painful`,
  strong: `@extreme, bad|badly|terrible|awful|horrible|strong|sharp|stabbing|pounding|splitting|banging|
    massive|throbbing|killer|killing|nasty|serious|thumping|worse|huge|major|raging|crushing`,
  knifeLike: `stab|knife|rip|tearing|burst|rupture|explode|twist|pop|snap|shred, hot poker, tear apart|open|inside`,
  sudden: `sudden|suddenly|abrupt|abruptly|instantly|instant|thunderclap
    out of nowhere|blue, from nowhere, all at once, in|within second, come on fast|quick|quickly
    wake me|her up? !for, just hit|start, hit me like, no warning, # minute ago`,
  lasting: `constant|constantly|persistent|continuous|nonstop|relentless|unrelenting|steady
    not|never|cant .. go_away|stop|ease|shift|budge|let_up|lift|settle|subside|improve|quit|pass|shake|rid|better
    not go|going $|and|even|with|despite, non stop, all day|night|morning|evening|afternoon|weekend, for|since .. hour|day|yesterday
    since last|this night|morning, get|getting worse, worse and worse, worsening, @unrelieved`,
  unrelieved: `@pills .. not|nothing|barely .. touch|help|work|shift|dent|anything|difference|ease|budge
    @pills do|did|does nothing, nothing .. help|work|touch|ease|shift, even with|after|on .. @pills, despite .. @pills`,
  incapable: `cant|barely|hardly stand|walk|move|straighten|talk|speak|breathe|uncurl|get_up|sit_up|stand_up
    cant get off|up_off|up_from floor|toilet, cant stand|sit .. straight|upright
    double|doubled|keel|bent|hunch|fold over|double|in_half, curl .. floor|ground|ball, fetus position
    on|to .. floor|ground, on all 4, on|to knee, scream|writhe|crawl|howl|wail|shriek
    cry|sob|tear|vomit|sick|throw_up|shake|sweat .. from|with|in|because_of pain, make me|her vomit|throw_up|sick|scream|puke
    so bad .. vomit|throw_up|sick|puke|cry|faint, hurt|painful to walk|stand|move|breathe
    -cant stand !up|$|straight|or|and|upright|from|because|without|for|with|at|it|i|anymore|properly
    -pelvic floor, -scream at, -want to scream, -could scream`,
  oneSide: `1|left|right .. side|sided|half, half of? face|body, on left|right, lower left|right, unilateral`,
  oneLimb: `1|left|right of? lower|upper? @limb, calf|leg .. than .. other, @leg .. other 1|@leg, behind knee`,
  swelling: `swell|puffy|puff|puffed|balloon|bloated_face|oedema|edema|fat|bigger|larger|huge|thicker|enormous
    blow|blown|blew up, twice|double .. size, like sausage|balloon, ring .. not|cant .. fit|off, cant .. ring off|on, ring .. stuck|tight`,
};
