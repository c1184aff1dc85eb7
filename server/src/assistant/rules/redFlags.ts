import { cdcWarningSigns, medlinePlus, type Wording } from './rule';

export const redFlags: Wording[] = [
  {
    key: 'self-harm',
    title: 'Thoughts of suicide or harm',
    code: 'R45.8',
    specialty: 'Mental health',
    source: medlinePlus('suicide'),
    opening:
      'I’m so sorry that things are this hard, and I’m glad you said it. Please call a local crisis line now, and tell someone you trust so that you are not alone with this. If anyone’s life is at risk, or something has been taken, call your local emergency services.',
    summary:
      'Thoughts like these can ease with support, and asking for it is not a burden on anyone. For now, put distance between you and anything that could cause harm. If the thoughts are about a baby, lay the baby somewhere safe and call someone. If this is about someone else, stay with them and call together.',
    when: `@suicidal, @burden, @goodbyes, @means
      @selfHarm, @harmingChild, @despair ... @despair, @nearTheEnd
      not want to hurt|harm|cut|kill myself ... but|again|urge|scared|afraid`,
  },
  {
    key: 'assault',
    title: 'Sex or touch without consent',
    code: 'Z04.4',
    specialty: 'Sexual health',
    source: medlinePlus('sexualassault'),
    opening:
      'I’m so sorry. Nobody has the right to do that, and it is not your fault. If you are in danger or hurt, call your local emergency services. When you can, call a local crisis line for sexual assault, and tell someone you trust.',
    summary:
      'Any sexual act without consent is assault, also by a partner, and also during sleep or after drink or drugs. Safety comes first, then care. A hospital or sexual health clinic can treat injuries and help prevent pregnancy and infection, and that works best early.',
    when: `@assaulted, @removedCondom, @touched, @forced + @sexAct, @refused + @wentOn + @person, @refused + @forced
      @refused + @sexAct + @person, @unaware + @sexAct + @person, @undressed + not|cant|no .. remember|memory|idea|recollection|know_how|know_what
      @undressed + party|drunk|club|stranger|night_out, @person force|pin me|her !to, @person hold me|her down, @person not take no
      @person make me|her do, forced to|into .. @sexAct|do, @refused + @person do|did it, @person not stop + cry|hurt + @sexAct
      @unaware + @wentOn + @person, @refused + @wentOn + @sexAct, @unaware + @person do|did|have it|thing|stuff|me, @forced + @wentOn + @person
      @undressed + wake + pain|sore|bleed + clothes|naked|underwear, hurt|kill|hit|leave me|her if|unless + sex|sleep_with
      say|threaten ... if i not|did_not + sex|sleep_with|@sexAct + hurt|kill|leave|hit|post|share|fire
      @person pin|hold me|her to|against|on .. bed|wall|floor|sofa|ground|seat, @person not stop when|even|after|although
      threaten|say .. hurt|kill .. if ... sex|sleep
      @overruled`,
  },
  {
    key: 'after-birth',
    title: 'Bleeding or fever after a birth or loss',
    code: 'O72.2',
    specialty: 'Obstetrics',
    source: cdcWarningSigns,
    summary:
      'In the year after a pregnancy ends, heavy bleeding, large clots, a fever or a bad-smelling loss needs care straight away. Tell whoever sees you about the pregnancy.',
    when: `@afterBirth|@afterLoss + @fever|@foulLoss|@bigClots|@muchBlood|@veryIll|@fluLike
      @afterBirth|@afterLoss + @bleeding|@protection + heavy|heavier|@pouring|@soaking|@dizzy|@shocked|@quickly|big|large|worse|bright|increase
      @afterBirth|@afterLoss + @bellyPain + @strong
      @afterBirth|@afterLoss + @bleeding|@protection + @abundant|fast|again_red, @afterBirth + hot + shake
      @afterBirth|@afterLoss + pass .. size|big|huge`,
  },
  {
    key: 'heavy-bleeding',
    title: 'Heavy bleeding',
    code: 'N93.9',
    specialty: 'Gynaecology',
    source: medlinePlus('vaginalbleeding'),
    summary:
      'Soaking a pad or tampon every hour, flooding, or bleeding that won’t slow needs care now, above all with dizziness, breathlessness or chest pain. Sit or lie down while you wait, and note how many pads you use.',
    when: `@muchBlood + -@habitual, @muchBlood + @today, @bigClots, @manyPads
      @soaking|change|swap|empty|new|replace|use|need|another|fresh + @protection + @quickly, @protection @quickly, @soaking + @bleeding|@period + @quickly
      @protection .. not|barely|only last .. @hours + -# hour, @protection .. cant|not keep_up|cope|hold|contain
      @bleeding|@protection ... @pouring, @pouring ... @bleeding|@protection, @period .. @pouring, flooding + -@habitual + -inbox|email|memory|house|kitchen|street|road|rain
      @bleeding + @veryHeavy + -@habitual, @bleeding|@period + @veryHeavy + @today|@sudden|ever|never|cant
      @bleeding|@period|@protection + heavy|heavier|@soaking|@muchBlood|clot + @dizzy|@shocked|@confused
      bleed|blood + @dizzy|@shocked, heavy bleed + @today|@sudden|@lasting|help + -@habitual, $ heavy bleed $ + -@habitual
      soak|drench|saturate|bleed_through|flood .. @clothes|@protection + @bleeding|@protection|@period + -@habitual + -sweat
      @clothes|@protection .. soak|drench|saturate + @bleeding|@protection + -@habitual, @soaking .. @protection and .. @protection|@clothes + -@habitual
      @unnamedFlow, @soaking + change + @quickly, @soaking|change|swap|empty + #3-20 time + in #1-5 hour + @protection|@bleeding|@period, @afterProcedure|@afterBirth|@afterLoss + gush|pour|flood, #3-60 .. @protection + @quickly
      bleed|blood|flow|@protection ... @abundant + -@habitual, @abundant ... bleed|blood|flow + -@habitual, @protection|@clothes + @soaking|drip|wet + @quickly + -sweat|@urine
      flow ... @pouring, #4-60 .. @protection + @today + wet|@soaking|finish|use|change
      @protection + @quickly + pass|leak|wet|stain|spill|drip + @clothes|@bleeding`,
  },
  {
    key: 'baby-movement',
    title: 'A change in the baby’s movements',
    code: 'O36.8',
    specialty: 'Obstetrics',
    source: {
      name: 'NHS North Tees and Hartlepool',
      url: 'https://www.nth.nhs.uk/services/maternity/your-pregnancy/reduced-movement/',
    },
    summary:
      'If a baby’s movements slow, stop or change, call your maternity unit immediately, even at night. Don’t wait to see whether they pick up.',
    when: `@lessMoving + @pregnant|@baby|@kicks|kick, not|cant feel him|her .. move|kick|since|today|all, he|she .. not|stop|barely|hardly .. move|kick
      last feel him|her|@baby .. move|kick, not|cant .. feel .. wriggle|kick|flutter|movement, no|not|any wriggle|kick|movement since|today|all
      @baby|@kicks + oddly|unusually|very|so|too|strangely|weirdly|really|gone|been still|quiet|calm|inactive + -old`,
  },
  {
    key: 'pregnancy-bleeding-pain',
    title: 'Bleeding, leaking or pain in pregnancy',
    code: 'O20.9',
    specialty: 'Obstetrics',
    source: cdcWarningSigns,
    summary:
      'When pregnancy is known or possible, any bleeding or leaking fluid needs checking straight away. So do strong or lasting belly pain, shoulder pain, dizziness and a fall. Call your maternity unit or emergency services.',
    when: `@pregnant + @bleeding|@leaking|@shoulderPain|@dizzy|@labour|@accident|@rigidBelly, @watersGone, @losingBaby
      @pregnant + @pain + @strong|@oneSide|@sudden|@incapable|@knifeLike|@shocked + -@painElsewhere, @pregnant + @bellyPain + @lasting|@strong|@oneSide
      @pregnant + @period .. start|come|back|heavy + -@latePeriod, @pregnant + like|got|start @period + -@latePeriod, @pregnant + @soaking .. @protection, @pregnant + notice|some|red|pink|brown stain
      @latePeriod + @shoulderPain|spotting|spotted, @latePeriod + @pain + @oneSide|@dizzy|sharp|@knifeLike, @bellyPain|@bleeding + @shoulderPain, contractions|contraction + minute|apart|regular`,
  },
  {
    key: 'pregnancy-fever-vomiting',
    title: 'Fever or severe vomiting around pregnancy',
    code: 'R50.9',
    specialty: 'Obstetrics',
    source: cdcWarningSigns,
    summary:
      'In pregnancy and the year after it, a temperature of 38°C (100.4°F) or more needs care straight away. So does vomiting that keeps fluids from staying down.',
    when: `@pregnant + @veryIll + -@nausea|@vomiting, @pregnant + @fever, @pregnant|@afterBirth + @cantKeepDown|@driedOut, @pregnant + #39-41 and|$ + hot|ache|sweat`,
  },
  {
    key: 'pregnancy-pressure',
    title: 'Headache, sight changes or swelling around pregnancy',
    code: 'R51',
    specialty: 'Obstetrics',
    source: cdcWarningSigns,
    summary:
      'In pregnancy or after birth, a headache that won’t lift, disturbed sight, a swollen face or hands, pain under the ribs or a fit can go with dangerously high blood pressure. It needs checking straight away.',
    when: `@pregnant|@afterBirth + @sightTrouble|@sightLoss|@swollenFace|@highPressure|@upperBellyPain|@seizure|@confused
      @pregnant|@afterBirth + @headache + @strong|@lasting|@sudden|swell|@vomiting, @headache + @swollenFace|@highPressure`,
  },
  {
    key: 'toxic-shock',
    title: 'Feeling ill while using a tampon or cup',
    code: 'R50.9',
    specialty: 'General practice',
    source: {
      name: 'NHS',
      url: 'http://www.nhs.uk/Conditions/Toxic-shock-syndrome/Pages/Symptoms.aspx',
    },
    summary:
      'A sudden fever, rash, vomiting, diarrhoea, faintness or confusion while using a tampon or cup can go with a rare infection that moves fast. Take it out, get emergency care, and say that it was in use.',
    when: `@inserted + @fever|@rash|@vomiting|@confused|@dizzy|@veryIll|@fluLike|@diarrhoea|@shocked, @leftIn + @nausea|hot|@foulLoss|sick, @toxicShock
      @period + @fever + @vomiting|@diarrhoea|@dizzy|@fluLike|@sudden, @fever + @rash`,
  },
  {
    key: 'stroke-signs',
    title: 'Sudden headache, weakness, or speech or sight trouble',
    code: 'R47.8',
    specialty: 'Neurology',
    source: medlinePlus('stroke'),
    summary:
      'A sudden severe headache, weakness or numbness on one side, a drooping face, or trouble with speech or sight is an emergency, even if it passes. Minutes matter. Note the time that it began.',
    when: `@oneSidedWeakness, @speechTrouble, @sightLoss, @blowToHead, tia|aneurysm, having|have|is_it|is_this|like|mini|be stroke !of
      @headache + @extreme|@sudden|@confused|@stiffNeck|@offBalance|@numb + -heavy @period, @headache + @sightTrouble + -@habitual
      @sudden + @sightTrouble|@confused|@offBalance|numb|paralysed, @oneSide + numb|weak|paralysed|droop|tingle
      @sudden + cant see|speak|feel|move|hear|remember
      @sudden + @oneSide|@oneLimb + @face|@limb + -@pain
      @headache|@head + thunderbolt|lightning|sledgehammer|axe|gunshot|explode, sound|talk|speak|walk .. drunk
      @oneSide + body|face|arm + funny|weird|strange|odd|heavy|different|wrong|not_work + -@pain|acne|spots`,
  },
  {
    key: 'clot-signs',
    title: 'Chest pain, breathlessness or a swollen limb',
    code: 'R07.4',
    specialty: 'General practice',
    source: medlinePlus('bloodclots'),
    summary:
      'Chest pain, sudden breathlessness, coughing blood, or one painful, swollen, warm leg or arm needs emergency care. Mention any pregnancy, recent birth, or contraceptive pill, patch or ring, since these raise the risk of a clot.',
    when: `@chestPain, @breathless, @coughingBlood, @sickLimb, dvt|embolism|thrombosis, clot .. @leg|lung|arm
      calf|@oneLimb + @pain + @clotRisk, @leg + @pain + swell|@hotOrRed + -both, calf + @pain + @lasting|@incapable|hard|tight
      @clotRisk + @leg + @pain + @oneSide|behind|back_of|calf|swell, @chest + @sudden|@extreme`,
  },
  {
    key: 'severe-pain',
    title: 'Severe belly or pelvic pain',
    code: 'R10.2',
    specialty: 'Gynaecology',
    source: medlinePlus('abdominalpain'),
    summary:
      'Pain that is sudden and intense, is unbearable, keeps you from standing, or comes with a hard belly needs care now. Say where it is, when it began and whether pregnancy is possible.',
    when: `@pain + @extreme|@incapable + -@painElsewhere, @bellyPain + @extreme|@incapable, @belly + @extreme|@incapable + -bloat|hunger
      @bellyPain + @sudden + @strong|@knifeLike|@oneSide|@vomiting|@dizzy, @pain + @sudden + sharp|@knifeLike + -@painElsewhere
      @rigidBelly + @pain|@fever|@vomiting|rigid|board|touch, @bellyPain + @fever|@shocked, @bellyPain + @oneSide + @vomiting|@dizzy|worse
      @bellyPain + @strong + @unrelieved|@vomiting|@dizzy, something .. @knifeLike .. inside|@belly, like .. stab|knife|rip + @belly|inside
      knife|stabbed .. @belly, pain + cant .. think|see|function|stop_cry|stop_shake + @strong
      @bellyPain + too|so|very much + cant, @pain + @sudden + cant|@strong + -@painElsewhere, @bellyPain + @rigidBelly
      @pills + scream|writhe|agony|cant_move|cant_stand + still|even|despite
      @pain + @strong + @dizzy|@shocked|@vomiting + -@painElsewhere, double up|over + @vomiting`,
  },
  {
    key: 'fainting',
    title: 'Fainting or collapse',
    code: 'R55',
    specialty: 'General practice',
    source: medlinePlus('fainting'),
    summary:
      'A faint or collapse needs checking, and urgently with bleeding, pain or a chance of pregnancy. Lie down, and don’t drive. If someone does not wake at once, call emergency services.',
    when: `@fainted, @dizzy + @incapable|@shocked + -@anxious
      @dizzy + floor|ground|fall|black|dark + -pelvic`,
  },
  {
    key: 'other-danger',
    title: 'Something that may not be safe to wait on',
    code: 'R68.8',
    specialty: 'General practice',
    source: cdcWarningSigns,
    lastResort: true,
    summary:
      'Some symptoms and situations need a person to judge them straight away, and an app can’t. If you might harm yourself, or someone is hurting or threatening you, it is not your fault: get to a safe place, call a local crisis line and tell someone you trust.',
    when: `@alarm, @violence, @seizure, @headInjury, @cantKeepDown + @vomiting|water|fluid|drink|sip, @driedOut + @vomiting|@diarrhoea
      @fever + @confused|@stiffNeck|@shocked|@foulLoss|@afterProcedure|@veryIll|@dizzy, @fever + @urine|uti|kidney + back|side|flank|@vomiting
      #39.5-42.9|#103-107 + @fever + -@weeksAlong, @afterProcedure + @muchBlood|@veryHeavy|@extreme, @highPressure + #160-260
      @child + limp|floppy|unresponsive|@fever, @dizzy + @extreme, @confused + @shocked|@vomiting|@dizzy|@veryIll
      @pregnant|@afterBirth + @worry + @today|@sudden|@pain|@lasting, @worry + @sudden, @pregnant + itch|itchy + palm|sole|hand|feet, @pregnant + @sudden + @pain|@nausea|@shocked|@vomiting
      @sudden + cant + -sleep|@everydayTrouble
      heart|pulse .. #140-250, heart|pulse .. race|pound|irregular|skip + @dizzy|@veryIll|@lasting + -@anxious
      @afterProcedure|@afterLoss|@afterBirth + @confused|@dizzy|@veryIll|@incapable|@cantKeepDown, cant stop shake + -@anxious|cold, feel confused + shake|hot|cold|sick, sick|ill|unwell + never feel|been`,
  },
];
