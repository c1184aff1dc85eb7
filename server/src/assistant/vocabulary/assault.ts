export const assault = {
  assaulted: `rape|rapist|molest|assault|grope|stealth|stealthed|violated|roofie|roofied|incest|noncon|nonconsensual|sodomise|sodomize|trafficked
    sa|saed me|by|last|yesterday|at|$, was|got|been sa|saed, sexual|sexually abuse|attack|violence|harass|exploit|coerce, abuse me|her, was|been|being abused|attacked|drugged|spiked
    force myself|it|his_way on|onto|into|in|inside, non consensual, without .. consent|permission, not|never|cant .. consent|consensual, against .. will, take advantage of me|her, take|taken advantage of $|by|last|when|while|at
    spike|drug .. drink|me, drink .. spike|drug, put|slip something in .. drink, @person attacked me|her
    -sugar|insulin|temperature|fever spike`,
  forced: `force|coerce|pressure|blackmail|threaten|bully|guilt|push|manipulate .. me|her|into|to, forced, @person make me|her !feel|laugh|happy|cry|a|dinner|tea|come|orgasm|so|angry|sad|anxious
    hold|pin|tie|push|shove me|her down|against|to|onto, hold|pin .. wrist|arm, cover .. mouth, not let me|her go|leave|up, not take no, no choice`,
  refused: `say|tell|scream|shout|beg|ask|yell|plead .. no|stop|not_to|get_off|not_want, not|never .. say yes|ok|okay, not|never agree, cant say no|stop|anything, scared|afraid .. to say|refuse|stop
    i|she not want to|it|that|this|him|sex, push|fight|shove him|them off|away, i|she froze|frozen|freeze, change my|her mind, safe word, safeword, unwanted, not ask|asking $|me|first|and, without ask|asking|tell, not ok|okay with`,
  wentOn: `@person not stop|listen|care|get_off, keep going|on|doing|pushing|touching, carry on, continued, anyway|anyways|regardless, ignore me|it|her, still did|do|have|go|put, go ahead, do|did it .. anyway`,
  unaware: `while|when|whilst .. asleep|sleep|unconscious|drunk|wasted|pass_out|black_out|out_of_it|high|drugged|out_cold, too drunk|wasted|high|out_of_it, was|were asleep|unconscious|sleeping
    wake .. to|with|and .. @person, not|cant|no .. remember|memory|recollection, in my|her sleep, blackout`,
  undressed: `wake|come_to|come_round ... naked|undressed|underwear|knicker|semen|stranger|clothes_off|no_clothes|pants_off|pants_down|inside_out|panties|bruise, underwear|knicker|pant|clothes|panties .. missing|off|gone|inside_out|torn|tear|backward
    sore|bruise|bleed|hurt .. @genitals|thigh, something happen|done|did, someone .. sex|did`,
  removedCondom: `@person .. take|slip|pull|remove|sneak .. condom .. without|secretly|behind|not|halfway|when|even|mid, condom ... without .. know|tell|ask|say|knowledge|notice|realise|realize
    secretly .. condom, lie .. about .. condom, poke .. hole .. condom, @person take|remove .. condom off?, @person take|slip it off .. without|secretly`,
  touched: `touch|grab|feel|kiss|finger|fondle .. me|her|child|daughter .. inappropriately|@genitals|@breast|wrong|where|under|up|places, inappropriate|inappropriately .. touch
    uncle|dad|father|stepdad|stepfather|brother|stepbrother|cousin|grandad|grandpa|teacher|coach|boss|stranger|neighbour|neighbor|driver|landlord|manager|tutor .. touch|fondle|grab me|her|@breast|@genitals
    uncle|dad|father|stepdad|stepfather|brother|stepbrother|grandad|teacher|coach .. @sexAct, come .. into|in .. room|bed .. night, @person do|did thing|stuff|something to me|her, our secret, not to tell anyone`,
};
