import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, LIMITS } from '../common';
import * as tags from './index';

const today = '2026-05-25';

/** A diary that keeps days and records as the app does. */
function diary(...storedDays) {
  const records = new Map();
  const days = storedDays.map(mood_tags => ({ mood_tags }));
  const catalogue = () => tags.tagCatalogue(records.values());
  const save = list => list.forEach(record => records.set(tags.tagKey(record.tag), record));
  return {
    days,
    catalogue,
    save,
    find: name => tags.findTag(catalogue(), name, days),
    shown: () => days.map(day => tags.shownTags(catalogue(), day.mood_tags).map(tag => tag.name)),
    type(name) {
      const typed = tags.tagForName(catalogue(), tags.tagNameSchema.parse(name), days);
      save(typed.records);
      days.push({ mood_tags: [typed.stored] });
      return typed.stored;
    },
    change(action, name, ...rest) {
      save(action(catalogue(), this.find(name), ...rest));
    },
  };
}

describe('typing a tag', () => {
  test.each([
    [['Anxious', 'anxious ', 'ANXIOUS'], 'anxious'],
    [['caf\u00e9', 'cafe\u0301', 'CAFÉ'], 'caf\u00e9'],
    [['PMDD  Flare', 'pmdd flare'], 'PMDD Flare'],
    [['mum’s visit', "Mum's visit", 'mum´s visit'], 'mum’s visit'],
    [['Anxious\u200e', 'anx\u00adious', '\u2066anxious\u2069'], 'anxious'],
    [['İş', 'iş'], 'İş'],
    [['\u06cc\u06a9', '\u064a\u0643'], '\u06cc\u06a9'],
  ])('%j is one tag', (spellings, name) => {
    const d = diary();
    spellings.forEach(d.type);
    expect(d.shown()).toEqual(spellings.map(() => [name]));
  });

  test('twins that are already stored keep their keys, and each is found by its own name', () => {
    const twins = ['mum’s', "mum's", 'mum\u200e’s'];
    const d = diary(twins);
    expect(twins.map(name => d.find(name).key)).toEqual(twins);
  });

  test.each(['constructor', '__proto__', 'a,b', '睡眠', '😴'])('%s works like any other', name => {
    const d = diary();
    d.type(name);
    expect(tags.countTags(d.catalogue(), d.days)[0]).toMatchObject({ tag: { name }, days: 1 });
    d.change(tags.renameTag, name, 'other');
    d.type(name);
    expect(d.shown()).toEqual([['other'], [name]]);
  });

  test.each([
    ...['  ', '\u200d', '\u3164', '\u200e \u2800', '\u{e0067}'].map(name => [
      name,
      'Type a name for the tag.',
    ]),
    ['x'.repeat(41), 'A tag can have at most 40 characters.'],
  ])('refuses %j', (name, message) => {
    expect(tags.tagNameSchema.safeParse(name).error.issues[0].message).toBe(message);
  });
});

describe('changing a tag', () => {
  test('every past day follows a rename, and a feeling stays a feeling', () => {
    const d = diary(['anxious'], ['calm', 'anxious']);
    d.change(tags.renameTag, 'anxious', 'Worried');
    expect(d.shown()).toEqual([['Worried'], ['calm', 'Worried']]);
    expect(d.find('worried').group).toBe('feeling');
  });

  test('merged tags count, toggle and change as one', () => {
    const d = diary(['gym'], ['gym', 'run'], ['run']);
    d.change(tags.mergeTags, 'gym', d.find('run'));
    expect(tags.daysWithTag(d.catalogue(), d.find('run'), d.days)).toBe(3);
    expect(tags.toggleTag(d.catalogue(), ['gym', 'sad', 'run'], d.find('run'))).toEqual(['sad']);
    d.change(tags.renameTag, 'run', 'sport');
    expect(d.shown()).toEqual([['sport'], ['sport'], ['sport']]);
  });

  test('a hidden tag stays on its days and is not offered until shown', () => {
    const d = diary(['alcohol']);
    const offered = () => tags.rankTags(d.catalogue(), [], today).map(tag => tag.name);
    d.change(tags.hideTag, 'alcohol');
    expect(d.shown()).toEqual([['alcohol']]);
    expect(offered()).not.toContain('alcohol');
    d.change(tags.showTag, 'alcohol');
    expect(offered()).toContain('alcohol');
  });

  test('saving the earlier records undoes a delete', () => {
    const d = diary(['yoga']);
    const before = tags.recordsOfTag(d.catalogue(), d.find('yoga'));
    d.change(tags.deleteTag, 'yoga');
    expect(d.shown()).toEqual([[]]);
    d.save(before);
    expect(d.shown()).toEqual([['yoga']]);
  });

  test('any run of changes shows what rewriting every day would have shown', () => {
    const name = fc.constantFrom(
      ...['calm', 'Calm', 'a', 'A (2)', 'b', 'Straße', 'STRASSE', '__proto__'],
      ...['😴'.repeat(20), `x${'😴'.repeat(19)}`, 'İ'.repeat(40)],
    );
    const step = fc.tuple(fc.constantFrom('type', 'type', 'rename', 'delete'), name, name);
    fc.assert(
      fc.property(fc.array(step, { maxLength: 30, size: 'max' }), steps => {
        const d = diary();
        let expected = [];
        for (const [action, from, to] of steps) {
          const key = tags.tagKey(from);
          if (action === 'type') {
            const stored = d.type(from);
            expect(stored.length).toBeLessThanOrEqual(LIMITS.tagLength);
            expect(stored).toBe(tags.storedTag(stored));
            expect(stored.isWellFormed()).toBe(true);
            expected.push(key);
          } else if (d.find(from)) {
            d.change(action === 'rename' ? tags.renameTag : tags.deleteTag, from, to);
            const next = action === 'rename' ? tags.tagKey(to) : undefined;
            expected = expected.map(old => (old === key ? next : old));
          }
        }
        expect(d.shown().map(([shown]) => shown && tags.tagKey(shown))).toEqual(expected);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('offering tags', () => {
  const catalogue = tags.tagCatalogue([]);
  const day = (ago, mood, tag) => ({ date: addDays(today, -ago), mood, mood_tags: [tag] });
  const likely = (days, mood) => tags.likelyTags(catalogue, days, { mood, today }).map(t => t.name);

  test('recent and frequent tags come first', () => {
    const old = [300, 301, 302].map(ago => day(ago, 3, 'old'));
    const days = [...old, day(1, 3, 'recent'), day(4, 3, 'often'), day(5, 3, 'often')];
    const ranked = tags.rankTags(catalogue, days, today).map(tag => tag.name);
    expect(ranked.slice(0, 4)).toEqual(['often', 'recent', 'old', 'calm']);
  });

  test('with no history, the likeliest tags suit the mood', () => {
    expect(likely([], 1)).toContain('sad');
    expect(likely([], 5)).toContain('happy');
    expect(likely([], 5)).not.toContain('sad');
  });

  test('her own history leads at the mood where she used it', () => {
    const days = [day(2, 2, 'migraine'), day(3, 5, 'dancing')];
    expect(likely(days, 2)[0]).toBe('migraine');
    expect(likely(days, 2)).not.toContain('dancing');
    expect(likely(days, 5)[0]).toBe('dancing');
  });
});
