import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import {
  LIMITS,
  rankTags,
  shownTags,
  type Tag,
  TAG_GROUPS,
  type TagGroup,
  toggleTag,
  withTag,
} from '@marea/core';
import { TagChips } from '@components/TagChips';
import { Card, ChipGroup, Skeleton, Stack, Text } from '@components/ui';
import { useRankingDays, useTagCatalogue } from '@hooks/tags';
import { useToday } from '@hooks/useToday';
import { dayLog, tagGroupNames } from '@i18n/mood';
import { showToast } from '@store/overlays';
import type { NewTagField } from '../useNewTag';
import { CardAction } from './CardAction';
import { FOLDED, MoreChip } from './MoreChip';
import { NewTag } from './NewTag';

interface TagCardProps {
  stored: string[];
  newTag: NewTagField;
  onChange: (stored: string[], typedTag?: string) => void;
}

export function TagCard({ stored, newTag, onChange }: TagCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const catalogue = useTagCatalogue();
  const { days, loaded, error } = useRankingDays();
  const [unfolded, setUnfolded] = useState<TagGroup[]>([]);
  const ranked = useMemo(() => rankTags(catalogue, days, today), [catalogue, days, today]);
  const chosen = shownTags(catalogue, stored);

  const set = (next: string[], typedTag?: string): void =>
    next.length > Math.max(LIMITS.tagsPerDay, stored.length)
      ? showToast(dayLog.tooManyTags)
      : onChange(next, typedTag);
  const add = (tag: string): void => set(withTag(catalogue, stored, tag), '');

  function group(name: TagGroup): ReactElement {
    const inGroup = (tag: Tag): boolean => tag.group === name;
    const offered = ranked.filter(inGroup);
    const folded = !unfolded.includes(name) && offered.length > FOLDED + 1;
    const chips = (
      <>
        <TagChips
          offered={folded ? offered.slice(0, FOLDED) : offered}
          chosen={chosen.filter(inGroup)}
          onToggle={tag => set(toggleTag(catalogue, stored, tag))}
        />
        {folded && (
          <MoreChip group={tagGroupNames[name]} onPress={() => setUnfolded([...unfolded, name])} />
        )}
      </>
    );
    return (
      <Stack key={name} gap="xs">
        <Text variant="label" color="quiet">
          {tagGroupNames[name]}
        </Text>
        <ChipGroup>
          {chips}
          {name === 'own' && <NewTag field={newTag} onAdd={add} />}
        </ChipGroup>
      </Stack>
    );
  }

  return (
    <Card
      title={dayLog.tags}
      action={
        <CardAction
          text={dayLog.edit}
          label={dayLog.editTags}
          onPress={() => navigation.navigate('Tags')}
        />
      }
    >
      {loaded || error ? TAG_GROUPS.map(group) : <Skeleton height={100} />}
    </Card>
  );
}
