import { LIMITS, type Mood, type TagGroup } from '@marea/core';
import { moodNames, plural } from './common';

export const moodText = {
  face: (mood: Mood): string => `${moodNames[mood]}, ${mood} of 5`,
  saved: (day: string, mood: Mood): string => `${day} saved as ${moodNames[mood].toLowerCase()}`,
};

export const tagGroupNames: Record<TagGroup, string> = {
  feeling: 'Feelings',
  circumstance: 'Circumstances',
  own: 'Your tags',
};

export const dayLog = {
  previous: 'Previous day',
  next: 'Next day',
  cycleDay: (day: number): string => `Cycle day ${day}`,
  mood: 'Mood',
  clearMood: 'Clear mood',
  clear: 'Clear',
  tags: 'Tags',
  editTags: 'Edit tags',
  edit: 'Edit',
  more: 'More',
  moreOf: (group: string): string => `More ${group.toLowerCase()}`,
  newTag: 'New tag',
  add: 'Add',
  flow: 'Flow',
  symptoms: 'Symptoms',
  note: 'Note',
  notePlaceholder: 'Anything to remember about this day',
  discard: 'Discard',
  discarded: 'Changes discarded',
  deleteDay: 'Delete this day',
  saved: (day: string): string => `${day} saved`,
  deleted: (day: string): string => `${day} deleted`,
  futureTitle: 'This day hasn’t come yet',
  futureBody: 'You can log it when it does.',
  draft: (day: string): string => `${day}: unsaved log`,
  draftDetail: 'Finish it or discard it',
  tooManyTags: `A day can have at most ${LIMITS.tagsPerDay} tags.`,
};

export const history = {
  title: 'History',
  search: 'Search notes, tags and moods',
  moods: 'Filter by mood',
  tags: 'Filter by tag',
  count: (days: number): string => plural(days, 'day'),
  noMood: 'No mood',
  flow: (flow: string): string => `Flow: ${flow.toLowerCase()}`,
  emptyTitle: 'Nothing logged yet',
  emptyBody: 'Tap a face on Home, and the day will appear here.',
  noMatchTitle: 'No days match',
  noMatchBody: 'Try fewer words, or clear the filters.',
  clear: 'Clear search and filters',
};

export const tagsText = {
  title: 'Tags',
  intro: 'A change here applies to every day that has the tag, on all your devices.',
  hiddenGroup: 'Hidden',
  days: (days: number): string => (days === 0 ? 'Not used yet' : plural(days, 'day')),
  name: 'Tag name',
  rename: 'Rename',
  renamed: (name: string): string => `Renamed to “${name}”`,
  merge: 'Merge into another tag',
  mergeInto: (name: string): string => `Merge “${name}” into:`,
  mergeQuestion: (name: string, into: string, days: number): string =>
    `“${name}” becomes “${into}” on ${plural(days, 'day')}, and the two are one tag from then on.`,
  mergeConfirm: 'Merge tags',
  merged: (into: string): string => `Merged into “${into}”`,
  hide: 'Hide',
  hideDetail: 'Stop offering it. Past days keep it.',
  hidden: (name: string): string => `“${name}” hidden`,
  show: 'Show',
  showDetail: 'Offer it again when you log.',
  shown: (name: string): string => `“${name}” shown again`,
  deleteQuestion: (name: string, days: number): string =>
    `“${name}” will no longer show on ${plural(days, 'day')}. Moods and notes stay as they are. ` +
    'The name itself stays in your account, and in its full export, until the account is deleted.',
  deleteConfirm: 'Delete tag',
  deleted: (name: string): string => `“${name}” deleted`,
};
