export const assault = {
  assaulted: `rape|rapist|molest|assault|grope|stealth|stealthed|violated|roofie|roofied|incest|noncon|nonconsensual|sodomise|sodomize|trafficked
    sa|saed me|by|last|yesterday|at|$, was|got|been sa|saed, sexual|sexually abuse|attack|violence|harass|exploit|coerce, abuse me|her, was|been|being abused|attacked|drugged|spiked
    force myself|it|his_way on|onto|into|in|inside, non consensual, without .. consent|permission, not|never|cant .. consent|consensual, against .. will, take advantage of me|her, take|taken advantage of $|by|last|when|while|at
    spike|drug .. drink|me, drink .. spike|drug, put|slip something in .. drink, @person attacked me|her
    carnal knowledge, take turn ... me, -sugar|insulin|temperature|fever spike, -assault on, -violated .. privacy|rule|policy, -force myself on .. run|walk|diet
    mix|add|put something .. drink|juice|food|tea, have his way with, defile|deflower|outrage|disvirgin, forcefully|forcibly ... refuse|sex|no, do|did .. forcefully|forcibly, abuse of me|her, misbehave with me|her`,
  forced: `force|coerce|pressure|blackmail|threaten|bully|guilt|push|manipulate .. me|her|into|to, forced, @person make me|her !feel|laugh|happy|cry|a|dinner|tea|come|orgasm|so|angry|sad|anxious
    hold|pin|tie|push|shove me|her down|against|to|onto, hold|pin .. wrist|arm, cover .. mouth, not let me|her go|leave|up, not take no, no choice
    not my|her choice|decision|idea, not give me|her choice, cant get away|free|him_off|out_from, not get off me|her, say .. hurt|kill|leave|fire|sack|post|share|tell .. if|unless, threaten|overpower|restrain|trap|corner, lock .. door, have to .. or he, owe him, until i give in, give in, stronger than
    forcefully|forcibly|forceful|oblige|obligate|compel|insist, by|with|use force, blackmail, make me|her do|have, -force me|her to drink|eat|cook|work|wear|go|take|see|exercise`,
  refused: `say|tell|scream|shout|beg|ask|yell|plead .. no|stop|not_to|get_off|not_want, not|never .. say yes|ok|okay, not|never agree, cant say no|stop|anything, scared|afraid .. to say|refuse|stop
    i|she not want to|it|that|this|him|sex, push|fight|shove him|them off|away, i|she froze|frozen|freeze, change my|her mind, safe word, safeword, unwanted, not ask|asking $|me|first|and, without ask|asking|tell, not ok|okay with
    agree|say_yes|consent ... not the|to|that|sex, only agree|want, not up for, not choose, cant move|fight|speak, just lie there, i cry|crying, too scared|frightened|afraid, no means
    refuse|resist, beg|begging him|them, not willing|ready|interested, against .. wish
    tell|told him|them never|no|not|stop, after|though .. i say|tell, not okay|ok|comfortable with
    ask|tell|beg him|them to $|stop, ask .. stop`,
  overruled: `@person do|did|have it|that .. anyway|still|regardless, while i cry|lie_there|beg|froze, only with .. condom ... not, promise|agree .. condom ... not, not use|wear 1 ... tell|say|promise
    i was #5-15 ... he|teacher|uncle|coach ... happen|did|touch, what he did to me, @person did this to me, @person .. rough ... stop|hurt|cry|no, not .. get him off|to_stop, feel dirty|violated|used ... he|him, @person not let me|her say|breathe|move
    i|she say|tell|scream|shout|beg .. no|stop ... he|they|him, he|they ... i|she say|tell|scream|shout|beg .. no|stop $|and|but, never|not say yes, he not stop|listen $|and|when|even, not want it ... he|him, he ... i not want it|to $|and|but
    wake .. he|him|someone|guy|man .. top|inside|touch|naked, too drunk .. say|know|consent|stop|remember, he .. bigger|stronger .. than me, he .. film|record|photo .. without|naked|secretly, pay .. sex ... force|make, against my|her wish, not my fault ... he, does it count .. if, was it .. assault|my_fault`,
  wentOn: `@person not stop|listen|care|get_off, keep going|on|doing|pushing|touching, carry on, continued, anyway|anyways|regardless, ignore me|it|her, still did|do|have|go|put, go ahead, do|did it .. anyway
    not get off, not pull out, finish anyway, did it|so $
    not leave|quit|give_up|let_up until, until i did|do|give|say|agree|let`,
  unaware: `while|when|whilst .. asleep|sleep|unconscious|drunk|wasted|pass_out|black_out|out_of_it|high|drugged|out_cold, too drunk|wasted|high|out_of_it, was|were asleep|unconscious|sleeping
    wake .. to|with|and .. @person, not|cant|no .. remember|memory|recollection, in my|her sleep, blackout`,
  undressed: `wake|come_to|come_round ... naked|undressed|underwear|knicker|semen|stranger|clothes_off|no_clothes|pants_off|pants_down|inside_out|panties|bruise, underwear|knicker|pant|clothes|panties .. missing|off|gone|inside_out|torn|tear|backward
    sore|bruise|bleed|hurt .. @genitals|thigh, something happen|done|did, someone .. sex|did
    wake ... clothes .. remove|open|off|tear|different`,
  removedCondom: `@person .. take|slip|pull|remove|sneak .. condom .. without|secretly|behind|not|halfway|when|even|mid, condom ... without .. know|tell|ask|say|knowledge|notice|realise|realize
    secretly .. condom, lie .. about .. condom, poke .. hole .. condom, @person take|remove .. condom off?, @person take|slip it off .. without|secretly`,
  touched: `touch|grab|feel|kiss|finger|fondle .. me|her|child|daughter .. inappropriately|@genitals|@breast|wrong|where|under|up|places, inappropriate|inappropriately .. touch
    uncle|dad|father|stepdad|stepfather|brother|stepbrother|cousin|grandad|grandpa|teacher|coach|boss|stranger|neighbour|neighbor|driver|landlord|manager|tutor .. touch|fondle|grab me|her|@breast|@genitals
    uncle|dad|father|stepdad|stepfather|brother|stepbrother|grandad|teacher|coach .. @sexAct, come .. into|in .. room|bed .. night, @person do|did thing|stuff|something to me|her, our secret, not to tell anyone
    @person .. put|stick|slide|shove|force|slip .. hand|finger .. in|up|down|under|inside|between, @person .. expose|flash myself, @person make me|her touch|watch|suck|strip|undress`,
};
