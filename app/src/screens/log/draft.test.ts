import fc from 'fast-check';
import { BLANK_DAY, FLOWS, MOODS } from '@marea/core';
import { applyDraft, draftOf } from './draft';

const list = fc.uniqueArray(fc.constantFrom('a', 'b', 'c', 'd'));
const day = fc.record({
  flow: fc.constantFrom(null, ...FLOWS),
  mood: fc.constantFrom(null, ...MOODS),
  symptoms: list,
  mood_tags: list,
  note: fc.constantFrom('', 'one', 'two'),
});
const sorted = d => ({
  ...d,
  symptoms: [...d.symptoms].sort(),
  mood_tags: [...d.mood_tags].sort(),
});

it('gives back the form that it was made from', () => {
  fc.assert(
    fc.property(day, day, (saved, form) => {
      expect(sorted(applyDraft(saved, draftOf(saved, form)))).toEqual(sorted(form));
    }),
    { seed: 1 },
  );
});

it('changes nothing more once it has been saved', () => {
  fc.assert(
    fc.property(day, day, (saved, form) => {
      const draft = draftOf(saved, form);
      const after = applyDraft(saved, draft);
      expect(draftOf(after, applyDraft(after, draft))).toBeUndefined();
    }),
    { seed: 2 },
  );
});

it('keeps typed text and her tags, and yields to a mood saved since', () => {
  const draft = draftOf(BLANK_DAY, { ...BLANK_DAY, mood: 2, mood_tags: ['sad'], note: 'typed' });
  const since = { ...BLANK_DAY, mood: 4, mood_tags: ['calm'], flow: 'light' };
  expect(applyDraft(since, draft)).toEqual({ ...since, mood_tags: ['calm', 'sad'], note: 'typed' });
});

it.each([
  ['', 'Head', 'From the laptop', 'From the laptop\n\nHead'],
  ['Morning.', 'Morning. Evening.', 'Morning. Noon.', 'Morning. Noon.\n\nEvening.'],
  ['Morning.', '', 'Morning. Noon.', 'Morning. Noon.'],
  ['Morning.', 'Morning. Evening.', '', 'Morning. Evening.'],
])('keeps a note saved since the draft: %j, typed %j, saved %j', (was, typed, since, joined) => {
  const draft = draftOf({ ...BLANK_DAY, note: was }, { ...BLANK_DAY, note: typed });
  const form = applyDraft({ ...BLANK_DAY, note: since }, draft);
  expect(form.note).toBe(joined);
  expect(applyDraft(form, draft).note).toBe(joined);
});
