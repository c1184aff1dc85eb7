import { useState } from 'react';
import { findTag, inputRefusal, showTag, tagForName, tagNameSchema } from '@marea/core';
import { messageOf } from '@api/errors';
import { DiaryError } from '@diary/errors';
import { useDiary } from '@hooks/diary';
import { useRankingDays, useTagCatalogue } from '@hooks/tags';

export interface NewTagField {
  /** Null while the field is folded away. */
  typed: string | null;
  error: string | undefined;
  type(text: string): void;
  /** Folds away a field with no name in it. */
  fold(): void;
  /** Resolves to the tag for a day to store. A failure is also shown beside the field. */
  create(): Promise<string>;
}

/**
 * A tag being typed, whose name the day's draft holds. A name that is already a tag, even a hidden
 * one, picks that tag.
 */
export function useNewTag(
  drafted: string | undefined,
  onType: (text: string) => void,
): NewTagField {
  const diary = useDiary();
  const catalogue = useTagCatalogue();
  const { days } = useRankingDays();
  // An open field that is empty, or holds only spaces, makes no draft.
  const [{ blank, error }, setField] = useState<{ blank?: string; error?: string }>({});
  const typed = drafted ?? blank ?? null;

  async function create(): Promise<string> {
    const name = tagNameSchema.safeParse(typed);
    if (!name.success) throw new DiaryError(inputRefusal(name.error));
    const existing = findTag(catalogue, name.data, days);
    const { stored } = tagForName(catalogue, name.data, days);
    // A new tag gets a record of its own, so it stays on offer however long it goes unused.
    await diary.saveTags(
      existing ? showTag(catalogue, existing) : [{ tag: stored, name: name.data }],
    );
    return stored;
  }

  return {
    typed,
    error,
    type(text) {
      setField(text.trim() ? {} : { blank: text });
      onType(text);
    },
    fold: () => setField({}),
    create: () =>
      create().catch(cause => {
        setField(field => ({ ...field, error: messageOf(cause) }));
        throw cause;
      }),
  };
}
