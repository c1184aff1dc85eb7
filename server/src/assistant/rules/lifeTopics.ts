import { medlinePlus, type Wording } from './rule';

export const lifeTopics: Wording[] = [
  {
    key: 'pregnancy-nausea',
    title: 'Nausea in pregnancy',
    code: 'O21.9',
    specialty: 'Obstetrics',
    source: {
      name: 'NHS',
      url: 'https://www.nhs.uk/conditions/pregnancy-and-baby/morning-sickness-nausea/',
    },
    summary:
      'Nausea is common in early pregnancy and usually settles by weeks 16 to 20. If no drink stays down for 24 hours, or a fever starts, get urgent care.',
    when: `morning sickness, @pregnant + @nausea|@vomiting`,
  },
  {
    key: 'low-mood-after-birth',
    title: 'Low mood after giving birth',
    code: 'R45.2',
    specialty: 'Mental health',
    source: medlinePlus('postpartumdepression'),
    summary:
      'Tearfulness in the first days after birth often passes within about a week. When it lasts longer or feels heavy, tell a midwife or doctor. It is not your fault, and treatment helps. If thoughts of harming yourself or the baby come, call a local crisis line.',
    when: `baby blues, ppd|pnd, @afterBirth + @lowMood|@anxious|bond|overwhelmed`,
  },
  {
    key: 'low-mood',
    title: 'Low mood',
    code: 'R45.2',
    specialty: 'Mental health',
    source: medlinePlus('depression'),
    summary:
      'Feeling low is hard, and you deserve support with it. When it lasts or gets in the way of your days, talk to a professional: treatment works. If thoughts of harming yourself come, call a local crisis line.',
    when: `@lowMood + -@afterBirth`,
  },
  {
    key: 'anxiety',
    title: 'Anxiety',
    code: 'R45.0',
    specialty: 'Mental health',
    source: medlinePlus('anxiety'),
    summary:
      'Caffeine can make anxious feelings stronger, and talking therapy helps many people. If worry is hard to switch off or limits what you do, talk to a professional.',
    when: `@anxious`,
  },
  {
    key: 'stress',
    title: 'Stress',
    code: 'Z73.3',
    specialty: 'Mental health',
    source: medlinePlus('stress'),
    summary:
      'Movement, sleep and time with people who support you can all ease stress. After two hard weeks, it is worth talking to a professional.',
    when: `stress|overwhelmed|burnout|frazzled, burnt|burned out, under pressure, cant cope`,
  },
  {
    key: 'poor-sleep',
    title: 'Poor sleep',
    code: 'G47.0',
    specialty: 'General practice',
    source: medlinePlus('insomnia'),
    summary:
      'Steady sleep habits help, and so does a talking therapy called CBT. See a professional if poor sleep goes on or affects your days.',
    when: `insomnia|sleepless, sleep not come, cant|not|trouble|poor|bad|barely|hardly|no .. sleep|asleep, sleep .. badly|poorly|terrible|awful|problem, wake .. night|am, lie|wide awake`,
  },
  {
    key: 'fatigue',
    title: 'Tiredness',
    code: 'R53',
    specialty: 'General practice',
    source: medlinePlus('fatigue'),
    summary:
      'Tiredness can come from sleep, stress, diet or a health problem. If it lasts for weeks, ask a professional to look into it.',
    when: `tired|tiredness|fatigue|exhausted|drained|knackered|shattered|sleepy|lethargic|sluggish, no|low|zero energy, worn|wiped out`,
  },
  {
    key: 'conceiving',
    title: 'Trying to conceive',
    code: 'Z31.6',
    specialty: 'Fertility',
    source: medlinePlus('infertility'),
    summary:
      'It often takes months. A fertility review is usually advised after a year of trying, or after six months from age 35.',
    when: `been try .. month|year, ttc|conceive|infertility|ivf, fertility, try|want|plan .. baby|pregnant + -@pregnant, cant|not get|fall pregnant`,
  },
  {
    key: 'iron',
    title: 'Iron',
    code: 'Z71.3',
    specialty: 'Nutrition',
    source: {
      name: 'NIH fact sheet, republished',
      url: 'https://docslib.org/doc/4017143/iron-fact-sheet-for-consumers',
    },
    summary:
      'US guidance is 18 mg a day from ages 19 to 50, and 27 mg in pregnancy, food included. Meat, beans and fortified cereal provide it, and vitamin C helps the body absorb it. Ask a professional before taking a supplement.',
    when: `iron|anaemia|anemia|anaemic|anemic|ferritin, what .. eat, diet|nutrition`,
  },
  {
    key: 'folic-acid',
    title: 'Folic acid',
    code: 'Z71.3',
    specialty: 'Nutrition',
    source: { name: 'CDC', url: 'https://www.cdc.gov/ncbddd/folicacid/recommendations.html' },
    summary:
      'Anyone who could become pregnant is advised to take 400 micrograms a day, on top of the folate in food. It lowers the risk of neural tube defects. Higher doses need a professional’s advice.',
    when: `folic|folate, prenatal|pregnant vitamin|supplement`,
  },
  {
    key: 'calcium',
    title: 'Calcium',
    code: 'Z71.3',
    specialty: 'Nutrition',
    source: medlinePlus('calcium'),
    summary:
      'Dairy, leafy greens, tinned fish and fortified foods all provide calcium. A professional can say whether a supplement would add anything.',
    when: `calcium|osteoporosis, bone health`,
  },
  {
    key: 'vitamin-d',
    title: 'Vitamin D',
    code: 'Z71.3',
    specialty: 'Nutrition',
    source: medlinePlus('vitaminddeficiency'),
    summary:
      'US guidance is 600 IU a day up to age 70, pregnancy included. Too much can damage the kidneys, so ask a professional before taking more.',
    when: `vitamin|vit d`,
  },
  {
    key: 'cycle-length',
    title: 'How long periods and cycles last',
    code: 'Z71.8',
    specialty: 'Gynaecology',
    source: medlinePlus('menstruation'),
    summary:
      'Bleeding usually lasts 3 to 5 days. A cycle runs from the first day of one period to the first day of the next, and its length differs between people. Tell a professional about big changes in yours.',
    when: `how long|many .. @period|cycle, normal|average|typical|usual cycle|@period, cycle|@period length, day cycle + normal`,
  },
  {
    key: 'fertile-days',
    title: 'Fertile days and contraception',
    code: 'Z30.0',
    specialty: 'Sexual health',
    source: { name: 'BMJ', url: 'http://www.bmj.com/content/321/7271/0.6.long' },
    summary:
      'Calendar estimates are not contraception. In one study only about 30% of women had their whole fertile window within days 10 to 17, and some were fertile on the day their period was due. No day rules out pregnancy.',
    when: `fertile window|day, ovulate + -@pain, safe day|period|time, rhythm|calendar method, can|could|chance .. get|getting pregnant, contraception + -emergency`,
  },
  {
    key: 'charting',
    title: 'Tracking mood across your cycle',
    code: 'Z71.8',
    specialty: 'Mental health',
    source: {
      name: 'GPnotebook',
      url: 'https://gpnotebook.com/en-IE/pages/gynaecology/premenstrual-syndrome/diagnosis-of-premenstrual-syndrome-pms',
    },
    summary:
      'Memory is unreliable, so professionals ask for symptoms rated each day for at least two cycles. A mood log informs that conversation, but it cannot diagnose anything.',
    when: `track|chart|log|diary|record + mood|pms|pmdd|symptom`,
  },
];
