import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { countTags, type DayLog, MOODS } from '@marea/core';
import { Chip, Stack, TextField } from '@components/ui';
import { useTagCatalogue } from '@hooks/tags';
import { moodNames } from '@i18n/common';
import { history } from '@i18n/mood';
import { toggled } from '@screens/log/toggled';
import { space } from '@theme/index';
import type { HistoryFilter } from '../search';

interface HistoryFiltersProps {
  days: readonly DayLog[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

/** The rest are found by typing their names. */
const TAGS_OFFERED = 20;

export function HistoryFilters({ days, filter, onChange }: HistoryFiltersProps): ReactElement {
  const catalogue = useTagCatalogue();
  const used = useMemo(
    () =>
      countTags(catalogue, days)
        .filter(count => count.days > 0)
        .slice(0, TAGS_OFFERED),
    [catalogue, days],
  );
  const strip = {
    horizontal: true,
    role: 'group',
    showsHorizontalScrollIndicator: false,
    keyboardShouldPersistTaps: 'handled',
    style: styles.strip,
    contentContainerStyle: styles.chips,
  } as const;
  return (
    <Stack gap="xs">
      <TextField
        hideLabel
        icon="search"
        label={history.search}
        placeholder={history.search}
        enterKeyHint="search"
        autoCorrect={false}
        value={filter.text}
        onChangeText={text => onChange({ ...filter, text })}
      />
      <Stack gap={0}>
        <ScrollView {...strip} aria-label={history.moods}>
          {MOODS.map(mood => (
            <Chip
              key={mood}
              icon={`mood${mood}`}
              label={moodNames[mood]}
              selected={filter.moods.includes(mood)}
              onPress={() => onChange({ ...filter, moods: toggled(filter.moods, mood) })}
            />
          ))}
        </ScrollView>
        <ScrollView {...strip} aria-label={history.tags}>
          {used.map(({ tag }) => (
            <Chip
              key={tag.key}
              label={tag.name}
              selected={filter.tags.includes(tag.key)}
              onPress={() => onChange({ ...filter, tags: toggled(filter.tags, tag.key) })}
            />
          ))}
        </ScrollView>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
