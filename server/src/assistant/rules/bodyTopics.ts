import { medlinePlus, type Wording } from './rule';

export const bodyTopics: Wording[] = [
  {
    key: 'emergency-contraception',
    title: 'Emergency contraception',
    code: 'Z30.0',
    specialty: 'Sexual health',
    source: {
      name: 'NHS Sexual Health Hertfordshire',
      url: 'https://www.sexualhealthhertfordshire.clch.nhs.uk/emergency-contraception',
    },
    summary:
      'Time matters, so ask a pharmacy or clinic today. A levonorgestrel pill can be taken up to 72 hours after sex. An ulipristal pill or a copper IUD can be used up to 120 hours after, and the IUD works best.',
    when: `plan b, morning after pill, emergency contraception|contraceptive|pill, ellaone|levonelle|ella
      condom .. break|split|rip|tear|burst|slip|come_off|fall_off, break|split|no|without condom
      unprotected, not use condom|protection, miss|forgot|forget|skip .. pill, not pull out, come|finish inside`,
  },
  {
    key: 'cramps',
    title: 'Period cramps',
    code: 'N94.6',
    specialty: 'Gynaecology',
    source: medlinePlus('periodpain'),
    summary:
      'Warmth on the lower belly and gentle exercise often ease cramps. Pain that keeps you from everyday life, or grows from cycle to cycle, is a reason to see a professional.',
    when: `cramp|crampy|dysmenorrhea|dysmenorrhoea + -leg|calf|foot cramp, @period + @pain + -@breast|@headache`,
  },
  {
    key: 'premenstrual-mood',
    title: 'Strong mood changes before a period',
    code: 'N94.3',
    specialty: 'Mental health',
    source: medlinePlus('premenstrualsyndrome'),
    summary:
      'For some people, mood changes before a period are strong enough to disrupt life, and treatment can help. Logging your mood every day for at least two cycles gives a professional something solid to go on. If thoughts of harming yourself come, call a local crisis line.',
    when: `pmdd, @beforePeriod + @lowMood|@anxious|angry|anger|rage|furious|mood|different_person`,
  },
  {
    key: 'premenstrual',
    title: 'Bloating and changes before a period',
    code: 'N94.3',
    specialty: 'Gynaecology',
    source: medlinePlus('premenstrualsyndrome'),
    summary:
      'Bloating, cravings, tender breasts and irritability can begin a week or two before a period and ease once it starts. If they get in your way, or don’t follow your cycle, talk to a professional.',
    when: `pms|pmt|pmsing|premenstrual|bloat|crave|irritable|snappy|moody|cranky|grumpy, mood swing, water retention, @beforePeriod`,
  },
  {
    key: 'heavy-periods',
    title: 'Periods that are usually heavy',
    code: 'N92.0',
    specialty: 'Gynaecology',
    source: {
      name: 'Improving Me (NHS)',
      url: 'https://improvingme.org.uk/gynaecology/managing-heavy-periods',
    },
    summary:
      'Bleeding for over 7 days, clots wider than 2.5 cm or needing two kinds of protection are reasons to book a visit. Soaking a pad or tampon every hour, or feeling dizzy or breathless with it, needs urgent care.',
    when: `@period|@bleeding + heavy|heavier, clot|menorrhagia, double up, long @period, @period .. last .. #8-30 day`,
  },
  {
    key: 'irregular-periods',
    title: 'Irregular periods',
    code: 'N92.6',
    specialty: 'Gynaecology',
    source: {
      name: 'HSE Ireland',
      url: 'https://www2.hse.ie/conditions/stopped-or-missed-periods',
    },
    summary:
      'The gap between periods can vary, and stress, weight change, hard training and contraception can all shift it. If yours keeps changing, take your logged dates to a professional.',
    when: `irregular|unpredictable|erratic|pcos|polycystic, @period|cycle + all_over|random|vary|inconsistent|early|different|shorter|longer
      @period|cycle .. not regular, 2 @period .. month, @period twice`,
  },
  {
    key: 'late-period',
    title: 'A late or missed period',
    code: 'N91.2',
    specialty: 'Gynaecology',
    source: {
      name: 'HSE Ireland',
      url: 'https://www2.hse.ie/conditions/stopped-or-missed-periods',
    },
    summary:
      'If pregnancy is possible, a test is the first step. Stress, weight change and contraception can also delay a period. See a professional after three missed in a row. With one-sided pain, shoulder pain or dizziness, get urgent care.',
    when: `@latePeriod, pregnant test, could|might|am i? be? pregnant, faint line`,
  },
  {
    key: 'bleeding-after-menopause',
    title: 'Bleeding after menopause',
    code: 'N95.0',
    specialty: 'Gynaecology',
    source: medlinePlus('vaginalbleeding'),
    summary:
      'Any bleeding after 12 months without periods needs checking, even if it is light or happens once. Book a visit promptly.',
    when: `@bleeding + menopause|postmenopausal, @bleeding + i am #56-99 !kg|day|hour|minute, @bleeding + @period .. stop|end .. year, @bleeding + no|not|without @period .. year`,
  },
  {
    key: 'spotting',
    title: 'Spotting between periods',
    code: 'N93.9',
    specialty: 'Gynaecology',
    source: medlinePlus('vaginalbleeding'),
    summary:
      'Hormone changes, the pill and polyps are among the causes of bleeding between periods or after sex, and it is worth getting checked. If you could be pregnant, any bleeding needs urgent advice.',
    when: `spotting|spotted|breakthrough, brown|pink + between|mid_cycle, @bleeding + between|mid_cycle|after_sex|light|brown`,
  },
  {
    key: 'pelvic-pain',
    title: 'Pelvic pain or painful sex',
    code: 'R10.2',
    specialty: 'Gynaecology',
    source: medlinePlus('pelvicpain'),
    summary:
      'Pain low in the belly or during sex has many possible causes, and telling them apart takes an examination. Note when it comes and what eases it. Sudden or intense pain needs urgent care.',
    when: `@bellyPain + -cramp|crampy, sex + @pain|uncomfortable, endometriosis|endo|fibroid|cyst|vaginismus, ovulation + @pain`,
  },
  {
    key: 'discharge',
    title: 'Vaginal discharge',
    code: 'N89.8',
    specialty: 'Sexual health',
    source: { name: 'NHS beta text', url: 'https://github.com/nhsuk/betahealth' },
    summary:
      'Discharge is usually clear or white. A change in its smell, colour or texture is a reason to get it checked.',
    when: `discharge|mucus|bv|vaginosis|fishy, smell|odour + @genitals`,
  },
  {
    key: 'itching',
    title: 'Itching or irritation',
    code: 'L29.2',
    specialty: 'Sexual health',
    source: medlinePlus('vaginitis'),
    summary:
      'Yeast, bacteria and irritants such as scented soap can all cause itching, and each is treated differently. Avoid douching, and ask a professional if it is new or keeps returning.',
    when: `itch|itchy|thrush|yeast|candida, @genitals + irritated|sore|burn|dry|dryness|red`,
  },
  {
    key: 'urinary-burning',
    title: 'Burning when you pee',
    code: 'R30.0',
    specialty: 'General practice',
    source: medlinePlus('urinarytractinfections'),
    summary:
      'Burning or needing to go often calls for a urine test, so contact a professional soon. Tell them at once about any fever, pain in your side or back, or chance of pregnancy.',
    when: `uti|cystitis, bladder|urine|water infection, @urine + burn|sting|@pain|often|constantly|cloudy|need|blood|smell`,
  },
  {
    key: 'sti',
    title: 'Worry about a sexually transmitted infection',
    code: 'Z11.3',
    specialty: 'Sexual health',
    source: medlinePlus('sexuallytransmitteddiseases'),
    summary:
      'Many sexually transmitted infections cause no symptoms, so only a test can tell. A sexual health clinic can say which tests to take and when.',
    when: `give me infection, sti|stis|std|chlamydia|gonorrhoea|gonorrhea|herpes|hiv|hpv|syphilis|wart, sexually transmitted, sexual health, @genitals + blister|bump`,
  },
  {
    key: 'breast-lump',
    title: 'A lump or change in the breast',
    code: 'N63',
    specialty: 'General practice',
    source: {
      name: 'Bridge View Medical (NHS)',
      url: 'https://bridgeviewmedical.nhs.uk/self-help/cancer/breast-cancer',
    },
    summary:
      'Breast lumps have many causes, and most are not cancer, but every new lump or change needs examining. Book a visit soon.',
    when: `@breast|armpit + lump|lumpy|pea|bump|mass|knot|dimple|inverted|thickening`,
  },
  {
    key: 'breast-pain',
    title: 'Breast pain',
    code: 'N64.4',
    specialty: 'General practice',
    source: {
      name: 'NHS inform',
      url: 'https://www.nhsinform.scot/illnesses-and-conditions/breast-symptoms/breast-pain/',
    },
    summary:
      'Breast pain often follows the cycle, and a supportive bra can help. See a professional if it stays, sits in one spot, or comes with a lump or redness.',
    when: `@breast + @pain|sensitive|swell`,
  },
  {
    key: 'hot-flushes',
    title: 'Hot flushes and menopause',
    code: 'N95.1',
    specialty: 'Gynaecology',
    source: medlinePlus('menopause'),
    summary:
      'Hot flushes and night sweats can begin years before menopause, which means 12 months without a period. A professional can talk through ways to ease them.',
    when: `hot flush|flash, night sweat, menopause|perimenopause|perimenopausal|peri|hrt`,
  },
  {
    key: 'acne',
    title: 'Acne',
    code: 'L70.9',
    specialty: 'Dermatology',
    source: medlinePlus('acne'),
    summary:
      'Hormones play a part in acne, and dirt does not. Wash gently and avoid squeezing. A professional can offer treatment if it lasts or scars.',
    when: `acne|pimple|zit|breakout|blackhead|spots|spotty|blemish, break out, oily skin`,
  },
  {
    key: 'headache',
    title: 'Headaches',
    code: 'R51',
    specialty: 'General practice',
    source: medlinePlus('headache'),
    summary:
      'Tension, poor sleep and skipped meals are common triggers. See a professional about headaches that keep returning. One that is sudden and severe, or that won’t lift in pregnancy, needs urgent care.',
    when: `@headache`,
  },
];
