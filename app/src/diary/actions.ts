import {
  BLANK_DAY,
  calendarDateSchema,
  checkDayDate,
  clashingPeriods,
  dayChangesSchema,
  DEFAULT_PROFILE,
  periodDatesSchema,
  periodValue,
  profileChangesSchema,
  tagChangesSchema,
  tagKey,
  UNCHANGED_TAG,
  type CalendarDate,
  type DayFields,
  type PeriodDates,
  type PeriodValue,
  type ProfileFields,
  type TagFields,
} from '@marea/core';
import { DRAFTS, monthDocument, PREFERENCES, PROFILE_KEY } from './documents';
import {
  differences,
  fieldsOf,
  newEntry,
  reversal,
  withEdits,
  type EditContext,
  type Entries,
} from './entries';
import { diaryError, refuseIf, validated } from './errors';
import { PeriodEditor, usualPeriodLength } from './periodEdits';
import { firstId } from './periodEntries';
import type { DiaryPorts, WireRecord } from './ports';
import type { DiaryStore, Transaction } from './store';

export interface Undoable {
  /** Takes back what the action changed, except what has been edited since. Can reject. */
  undo(): Promise<void>;
}

/** The changed fields, or a function that gets them from the record as it is when its turn comes. */
export type Changes<Fields> = Partial<Fields> | ((current: Fields) => Partial<Fields>);

export type TagChange = Partial<TagFields> & { tag: string };

/** Each action resolves once it is on disk, or rejects with a `DiaryError` and changes nothing. */
export interface DiaryActions {
  /** To add to or take from a list, pass a function: quick taps then build on each other. */
  saveDay(date: CalendarDate, changes: Changes<DayFields>): Promise<Undoable>;
  deleteDay(date: CalendarDate): Promise<Undoable>;
  /** Adds a period, or with an `id` edits one. Leave `end_assumed` out when she gives the end. */
  savePeriod(period: PeriodDates & { id?: string }): Promise<Undoable & { id: string }>;
  deletePeriod(id: string): Promise<Undoable>;
  /** `keep` stores the rejected entry and deletes those that it overlaps. `discard` drops it. */
  resolveRejectedPeriod(id: string, choice: 'keep' | 'discard'): Promise<void>;
  saveTags(changes: readonly TagChange[]): Promise<Undoable>;
  saveProfile(changes: Changes<ProfileFields>): Promise<Undoable>;
  /**
   * Drafts and preferences are JSON, and stay on this device. `undefined` removes one, and a
   * function gets the new value from the stored one.
   */
  saveDraft(name: string, value: unknown): Promise<void>;
  savePreference(name: string, value: unknown): Promise<void>;
}

/** Edits one record, and returns the changes that would take the edit back. */
function editRecord<Fields extends object>(
  entries: Entries,
  record: { key: string; identity: WireRecord; blank: Fields },
  context: EditContext,
  change: (current: Fields) => Partial<Fields>,
): (current: Fields) => Partial<Fields> {
  const entry = entries.get(record.key) ?? newEntry(record.identity);
  const before = fieldsOf(entry, record.blank);
  const written = change(before);
  if (Object.keys(written).length > 0) entries.set(record.key, withEdits(entry, written, context));
  return current => reversal(before, differences(before, written), current);
}

function resolve<Fields>(changes: Changes<Fields>, current: Fields): Partial<Fields> {
  return typeof changes === 'function' ? changes(current) : changes;
}

export function createActions(
  store: DiaryStore,
  { clock, newId }: DiaryPorts,
  onEdited: () => void,
): DiaryActions {
  const transact: DiaryStore['transact'] = async (expected, edit) => {
    const result = await store.transact(expected, edit);
    onEdited();
    return result;
  };
  const context = (): EditContext => ({ now: clock.now(), series: newId().slice(-12) });
  const undoBy = (action: () => Promise<unknown>): Undoable => ({
    undo: async () => void (await action()),
  });

  async function editDay(
    date: CalendarDate,
    change: (current: DayFields) => Partial<DayFields>,
  ): Promise<Undoable> {
    const month = monthDocument(validated(calendarDateSchema, date));
    const record = { key: date, identity: { date }, blank: BLANK_DAY };
    const back = await transact([month], async ({ open }) =>
      editRecord(await open(month), record, context(), change),
    );
    return undoBy(() => saveDay(date, back));
  }

  function saveDay(date: CalendarDate, changes: Changes<DayFields>): Promise<Undoable> {
    return editDay(date, current => {
      refuseIf(checkDayDate(date, clock.today()));
      const { date: _, ...fields } = validated(dayChangesSchema, {
        ...resolve(changes, current),
        date,
      });
      return differences(current, fields);
    });
  }

  async function editTags(edits: [string, Changes<TagFields>][]): Promise<Undoable> {
    const back = await transact(['tags'], async ({ open }) => {
      const entries = await open('tags');
      return edits.map(([typed, changes]): [string, Changes<TagFields>] => {
        const { tag } = validated(tagChangesSchema, { tag: typed });
        const record = { key: tagKey(tag), identity: { tag }, blank: UNCHANGED_TAG };
        const change = (current: TagFields): Partial<TagFields> => {
          const { tag: _, ...fields } = validated(tagChangesSchema, {
            ...resolve(changes, current),
            tag,
          });
          return differences(current, fields);
        };
        return [tag, editRecord(entries, record, context(), change)];
      });
    });
    return undoBy(() => editTags([...back].reverse()));
  }

  async function periodEditor({ open }: Transaction): Promise<PeriodEditor> {
    return new PeriodEditor(await open('periods'), context(), clock.today());
  }

  function editPeriods<Result>(edit: (editor: PeriodEditor) => Result): Promise<Undoable & Result> {
    return transact(['periods'], async transaction => {
      const editor = await periodEditor(transaction);
      const undo = undoBy(() => editPeriods(later => later.revert(editor.changes)));
      return { ...edit(editor), ...undo };
    });
  }

  async function saveProfile(changes: Changes<ProfileFields>): Promise<Undoable> {
    const back = await transact(['profile', 'periods'], async transaction => {
      const lengthBefore = await usualPeriodLength(transaction);
      const record = { key: PROFILE_KEY, identity: {}, blank: DEFAULT_PROFILE };
      const reverse = editRecord(await transaction.open('profile'), record, context(), current =>
        differences(current, validated(profileChangesSchema, resolve(changes, current))),
      );
      if ((await usualPeriodLength(transaction)) !== lengthBefore) {
        (await periodEditor(transaction)).keepAssumedEnds(lengthBefore);
      }
      return reverse;
    });
    return undoBy(() => saveProfile(back));
  }

  const saveLocal = (document: string) => (name: string, value: unknown) =>
    store.transact([document], async ({ open }) => {
      const values = await open<unknown>(document);
      const next = typeof value === 'function' ? value(values.get(name)) : value;
      if (next === undefined) values.delete(name);
      else values.set(name, next);
    });

  return {
    saveDay,
    deleteDay: date => editDay(date, () => BLANK_DAY),
    savePeriod: period =>
      editPeriods(editor => ({
        id: editor.set(period.id ?? newId(), periodValue(validated(periodDatesSchema, period))),
      })),
    deletePeriod: id => editPeriods(editor => editor.remove(id)),
    async resolveRejectedPeriod(givenId, choice) {
      await editPeriods(editor => {
        const id = firstId(editor.entries, givenId);
        const entry = editor.entries.get(id);
        if (!entry?.rejected) throw diaryError('period_missing');
        editor.entries.set(id, { ...entry, rejected: undefined });
        if (choice === 'discard') return;
        const value = entry.rejected.value as PeriodValue;
        for (const clash of clashingPeriods({ ...value, id }, editor.live())) {
          editor.remove(clash.id);
        }
        editor.set(id, value);
      });
    },
    saveTags: changes => editTags(changes.map(({ tag, ...fields }) => [tag, fields])),
    saveProfile,
    saveDraft: saveLocal(DRAFTS),
    savePreference: saveLocal(PREFERENCES),
  };
}
