import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Tag, TagCount } from '@marea/core';
import { Chip, Stack, Text } from '@components/ui';
import { trendText } from '@i18n/insights';
import { space } from '@theme/index';

interface TagLightsProps {
  tags: readonly TagCount[];
  lit: Tag | undefined;
  onLight: (key: string | undefined) => void;
}

/** One line that scrolls sideways, so that the chart stays in view while she chooses. */
export function TagLights({ tags, lit, onLight }: TagLightsProps): ReactElement {
  return (
    <Stack gap={0} role="group" aria-label={trendText.lightUp}>
      <Text variant="label" color="quiet">
        {trendText.lightUp}
      </Text>
      <FlatList
        horizontal
        data={tags}
        extraData={lit}
        initialNumToRender={6}
        keyExtractor={({ tag }) => tag.key}
        showsHorizontalScrollIndicator={false}
        style={styles.line}
        contentContainerStyle={styles.chips}
        renderItem={({ item: { tag, days } }) => (
          <Chip
            label={trendText.tagChip(tag.name, days)}
            aria-label={trendText.tagDays(tag.name, days)}
            selected={tag.key === lit?.key}
            onPress={() => onLight(tag.key === lit?.key ? undefined : tag.key)}
          />
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
