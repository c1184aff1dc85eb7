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
} from '@marea/core';
import { TagChips } from '@components/TagChips';
import { Card, Chip, ChipGroup, Skeleton, Stack, Text } from '@components/ui';
import { useRankingDays, useTagCatalogue } from '@hooks/tags';
import { useToday } from '@hooks/useToday';
import { dayLog, tagGroupNames } from '@i18n/mood';
import { showToast } from '@store/overlays';
import { CardAction } from './CardAction';
import { NewTag } from './NewTag';

/** How many of each group show before "More". */
const FOLDED = 7;

interface TagCardProps {
  stored: string[];
  onChange: (stored: string[]) => void;
}

export function TagCard({ stored, onChange }: TagCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const catalogue = useTagCatalogue();
  const { days, loaded, error } = useRankingDays();
  const [unfolded, setUnfolded] = useState<TagGroup[]>([]);
  const ranked = useMemo(() => rankTags(catalogue, days, today), [catalogue, days, today]);
  const chosen = shownTags(catalogue, stored);

  const set = (next: string[]): void =>
    next.length > LIMITS.tagsPerDay ? showToast(dayLog.tooManyTags) : onChange(next);
  const add = (tag: string): void => {
    if (!chosen.some(one => one.key === catalogue.resolve(tag)?.key)) set([...stored, tag]);
  };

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
          <Chip
            icon="expand"
            label={dayLog.more}
            aria-label={dayLog.moreOf(tagGroupNames[name])}
            onPress={() => setUnfolded([...unfolded, name])}
          />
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
          {name === 'own' && <NewTag days={days} onAdd={add} />}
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
