import type { ReactElement } from 'react';
import type { Tag } from '@marea/core';
import { Chip } from './ui';

interface TagChipsProps {
  offered: readonly Tag[];
  /** Shown even when they are not offered. */
  chosen: readonly Tag[];
  onToggle: (tag: Tag) => void;
}

/** The chips alone, to go inside a `ChipGroup`. */
export function TagChips({ offered, chosen, onToggle }: TagChipsProps): ReactElement {
  const chosenKeys = new Set(chosen.map(tag => tag.key));
  const tags = new Map([...offered, ...chosen].map(tag => [tag.key, tag]));
  return (
    <>
      {[...tags.values()].map(tag => (
        <Chip
          key={tag.key}
          label={tag.name}
          selected={chosenKeys.has(tag.key)}
          onPress={() => onToggle(tag)}
        />
      ))}
    </>
  );
}
