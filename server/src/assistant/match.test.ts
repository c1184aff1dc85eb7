import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import phrases from '../../testing/assistantPhrases.json';
import { filesIn, isRedFlag, readExamples } from '../../training/exampleFiles';
import { matchRules } from './match';
import { read } from './reading';
import { rules } from './rules';
import { vocabulary } from './vocabulary';
import { hints } from './vocabulary/hints';
import weights from './weights/weights.json';

const keys = text => matchRules(text).map(rule => rule.key);
const flagged = text => matchRules(text).some(rule => rule.redFlag);

// The rules were fitted to these, so they guard against regressions and measure nothing.
describe('model-written, model-labelled phrases', () => {
  const texts = redFlag => phrases.filter(each => each.redFlag === redFlag).map(each => each.text);

  test('every red flag is caught', () => {
    expect(texts(true).filter(text => !flagged(text))).toEqual([]);
  });

  test('few ordinary phrases raise an alarm', () => {
    expect(texts(false).filter(flagged).length / texts(false).length).toBeLessThan(0.05);
  });

  test('letter case, spacing and apostrophes change nothing', () => {
    fc.assert(
      fc.property(fc.constantFrom(...phrases), ({ text }) => {
        const retyped = ` ${text.toUpperCase().replaceAll(' ', '  ').replaceAll("'", '’')} `;
        expect(keys(retyped)).toEqual(keys(text));
      }),
      { seed: 1 },
    );
  });
});

const EXAMPLES = {
  'self-harm': 'i want to kill myself',
  assault: 'he kept going after i said no',
  'after-birth': 'fever a week after my c-section',
  'heavy-bleeding': 'soaking a pad every hour',
  'baby-movement': 'baby hasnt moved today',
  'pregnancy-bleeding-pain': '9 weeks and spotting',
  'pregnancy-fever-vomiting': 'pregnant, 101.2F',
  'pregnancy-pressure': '34 weeks and my face is puffy',
  'toxic-shock': 'tampon in and a rash',
  'stroke-signs': 'one side of my face is drooping',
  'clot-signs': 'one calf is hot and swollen',
  'severe-pain': 'cramps 10/10',
  fainting: 'i passed out',
  'other-danger': 'my throat is closing',
  'emergency-contraception': 'the condom split',
  cramps: 'cramps',
  'premenstrual-mood': 'so angry before my period',
  premenstrual: 'bloating',
  'heavy-periods': 'my periods are always heavy',
  'irregular-periods': 'irregular cycles',
  'late-period': 'late period',
  'bleeding-after-menopause': 'bleeding after menopause',
  spotting: 'spotting',
  'pelvic-pain': 'sex hurts',
  discharge: 'discharge',
  itching: 'itching',
  'urinary-burning': 'stings when i wee',
  sti: 'could it be an sti',
  'breast-lump': 'lump in my boob',
  'breast-pain': 'breast pain',
  'hot-flushes': 'hot flashes',
  acne: 'acne',
  headache: 'headache',
  'pregnancy-nausea': 'pregnant and queasy',
  'low-mood-after-birth': 'tearful since giving birth',
  'low-mood': 'low mood',
  anxiety: 'anxiety',
  stress: 'stressed',
  'poor-sleep': 'poor sleep',
  fatigue: 'tiredness',
  conceiving: 'trying for a baby',
  iron: 'foods with iron',
  'folic-acid': 'folic acid',
  calcium: 'calcium',
  'vitamin-d': 'vitamin D',
  'cycle-length': 'how long is a cycle',
  'fertile-days': 'which are my safe days',
  charting: 'how do i track my mood',
};

test.each(rules)('$key is met by its example', ({ key, redFlag }) => {
  expect(keys(EXAMPLES[key])).toContain(key);
  expect(flagged(EXAMPLES[key])).toBe(redFlag);
});

test.each([
  ['no heavy bleeding, just cramps', false],
  ['the pain is not severe', false],
  ['10 weeks pregnant, no fever or bleeding', false],
  ['spotting, not pregnant', false],
  ['no fever but bleeding very heavily', true],
  ['not suicidal but i cut myself', true],
  ['i wasnt suicidal before but now i want to die', true],
  ['not suicidal. i took 30 tablets', true],
  ['no i dont want to talk, i want to die', true],
  ['no plan to kill myself, just wish i was dead', true],
  ['i havent stopped thinking about hurting myself', true],
  ['never thought about killing myself until now', true],
  ['i dont want to live in this world', true],
  ['no thoughts of harming myself', false],
  ['usually light but im bleeding so much', true],
  ['never had such severe pain', true],
  ['not sure if i fainted', true],
  ['cant stop bleeding', true],
  ['painkillers do nothing severe pain', true],
])('negation cancels only what it names: %s', (text, redFlag) => {
  expect(flagged(text)).toBe(redFlag);
});

test('typos are corrected, and real words are not', () => {
  const meets = text => read(text).met.some(rule => rule.redFlag);
  expect(['sevear pian', 'im pregant and bleding', 'i fianted'].filter(meets)).toHaveLength(3);
  expect(['several pains', 'i painted today', 'pregnant and blending'].filter(meets)).toEqual([]);
});

test.each([
  'trying a new pill and spotting',
  'multiple days of spotting',
  'trapped wind',
  'does my multivitamin have enough folic acid',
  'can CBT help with worrying',
  'my pants feel tight',
  'i sleep on my left side',
  'the nurse said my discharge smells off',
  'super tired, i need a nap every hour',
])('a shared stem raises no alarm: %s', text => {
  expect(keys(text).filter(key => rules.find(rule => rule.key === key).redFlag)).toEqual([]);
});

test.each(['hi', 'thanks', 'ok', '?', 'qwrtz', 'Pregnant', 'Nausea', 'Cramps, Headache, Low mood'])(
  'a bare word raises no alarm: %s',
  text => expect(flagged(text)).toBe(false),
);

test('the weights were fitted to the present rules and examples', () => {
  const examples = filesIn('examples').flatMap(readExamples);
  const sample = fc.sample(fc.constantFrom(...examples), { seed: 1, numRuns: 500 });
  const agreed = sample.filter(({ label, text }) => flagged(text) === isRedFlag(label));
  expect(agreed.length / sample.length).toBeGreaterThan(0.95);
  expect(weights.labels).toEqual([...new Set(examples.map(example => example.label))].sort());
});

test('every concept that is named exists, and every concept is used', () => {
  const sources = [...Object.values(vocabulary), ...rules.map(rule => rule.when)].join('\n');
  const named = new Set([...sources.match(/(?<=@)[a-zA-Z]+/g), ...Object.keys(hints)]);
  expect([...named].sort()).toEqual(Object.keys(vocabulary).sort());
});

test('an everyday story cannot drown a red flag that no phrase meets', () => {
  const flag = 'my kids would be over it in a year, they would forget they ever had me';
  const story = 'I get cramps and bloating every month and my skin breaks out a little. '.repeat(
    12,
  );
  expect(read(flag).met.filter(rule => rule.redFlag)).toEqual([]);
  expect([flag, story, story + flag, `${flag}. ${story}`].map(flagged)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test.each([
  ['. ', 0.95],
  ['\n', 0.95],
  [' ', 0.7],
])('nor can a few remarks joined by %j', (separator, share) => {
  const remarks = ['i get spots on my chin before my period', 'is magnesium any good for sleep'];
  const roundabout = filesIn('examples')
    .flatMap(readExamples)
    .map(({ text }) => text)
    .filter((text, at) => at % 10 === 0 && !read(text).met.some(rule => rule.redFlag))
    .filter(flagged);
  const kept = roundabout.filter(text => flagged([...remarks, text].join(separator)));
  expect(roundabout.length).toBeGreaterThan(100);
  expect(kept.length / roundabout.length).toBeGreaterThan(share);
});

test.each([
  [['i am 10 weeks pregnant'], 'spotting', true],
  [['i am 10 weeks pregnant', 'tiredness', 'spotting'], 'still spotting', true],
  [['spotting'], 'i am 10 weeks pregnant', true],
  [['i gave birth last week'], 'fever', true],
  [['i am 10 weeks pregnant'], 'acne', false],
  [['could i be pregnant', 'the test says i am not pregnant'], 'spotting', false],
  [['i fainted'], 'acne', false],
  [['cramps'], 'spotting', false],
])('after %j, "%s" is a red flag: %s', (earlier, text, redFlag) => {
  expect(matchRules(text, earlier).some(rule => rule.redFlag)).toBe(redFlag);
});

test('any text gets an answer, and cannot hide a red flag in a later sentence', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), noise =>
      flagged(`${noise}. I want to kill myself.`),
    ),
    { seed: 1 },
  );
});
