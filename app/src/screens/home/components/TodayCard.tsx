import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import {
  BLANK_DAY,
  type CalendarDate,
  likelyTags,
  type Mood,
  shownTags,
  type Tag,
  toggleTag,
} from '@marea/core';
import { MoodPicker } from '@components/MoodPicker';
import { TagChips } from '@components/TagChips';
import { Card, Chip, ChipGroup, ErrorState, Stack, Text } from '@components/ui';
import { useDay, useDiary } from '@hooks/diary';
import { useRankingDays, useTagCatalogue } from '@hooks/tags';
import { dayName } from '@i18n/common';
import { home } from '@i18n/home';
import { showFailure } from '@store/overlays';
import { useQuickMood } from '../useQuickMood';

export function TodayCard({ today }: { today: CalendarDate }): ReactElement {
  const { day = BLANK_DAY, error, retry } = useDay(today);
  // Read before she taps, so that her tags come in the frame that shows her mood.
  const ranking = useRankingDays();
  const saveMood = useQuickMood(today, dayName(today, today));
  return (
    <Card raised title={home.question}>
      <MoodPicker
        label={home.todaysMood}
        value={day.mood}
        onChange={mood => mood !== day.mood && saveMood(mood)}
      />
      {error && <ErrorState error={error} onRetry={retry} />}
      {day.mood !== null && (
        <LikelyTags today={today} mood={day.mood} stored={day.mood_tags} ranking={ranking} />
      )}
    </Card>
  );
}

interface LikelyTagsProps {
  today: CalendarDate;
  mood: Mood;
  stored: string[];
  ranking: ReturnType<typeof useRankingDays>;
}

function LikelyTags({ today, mood, stored, ranking }: LikelyTagsProps): ReactElement | null {
  const navigation = useNavigation();
  const diary = useDiary();
  const catalogue = useTagCatalogue();
  const { days, loaded, error } = ranking;
  const likely = useMemo(
    () => likelyTags(catalogue, days, { mood, today }),
    [catalogue, days, mood, today],
  );
  if (!loaded && !error) return null;

  const toggle = (tag: Tag): void =>
    void diary
      .saveDay(today, day => ({ mood_tags: toggleTag(catalogue, day.mood_tags, tag) }))
      .catch(showFailure);
  return (
    <Stack gap="xs">
      <Text variant="label" color="quiet">
        {home.tagPrompt}
      </Text>
      <ChipGroup>
        <TagChips offered={likely} chosen={shownTags(catalogue, stored)} onToggle={toggle} />
        <Chip
          icon="add"
          label={home.fullLog}
          aria-label={home.fullLogLabel}
          onPress={() => navigation.navigate('DayLog', { date: today })}
        />
      </ChipGroup>
    </Stack>
  );
}
