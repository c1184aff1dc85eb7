import { type ReactElement, useMemo, useState } from 'react';
import { countTags, type TagCount } from '@marea/core';
import { ErrorState, ListRow, RowGroup, Screen, Section, Skeleton, Text } from '@components/ui';
import { useAllDays } from '@hooks/diary';
import { useTagCatalogue } from '@hooks/tags';
import { tagGroupNames, tagsText } from '@i18n/mood';
import { TagSheet } from './components/TagSheet';

const SECTIONS = [
  tagGroupNames.own,
  tagGroupNames.feeling,
  tagGroupNames.circumstance,
  tagsText.hiddenGroup,
];

const sectionOf = ({ tag }: TagCount): string =>
  tag.hidden ? tagsText.hiddenGroup : tagGroupNames[tag.group];

export function TagsScreen(): ReactElement {
  const catalogue = useTagCatalogue();
  const { days, loaded, error, retry } = useAllDays();
  const counts = useMemo(() => countTags(catalogue, days), [catalogue, days]);
  const [editing, setEditing] = useState<TagCount | null>(null);

  function section(title: string): ReactElement | null {
    const rows = counts.filter(count => sectionOf(count) === title);
    if (rows.length === 0) return null;
    return (
      <Section key={title} title={title}>
        <RowGroup>
          {rows.map(count => (
            <ListRow
              key={count.tag.key}
              title={count.tag.name}
              detail={tagsText.days(count.days)}
              onPress={() => setEditing(count)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen title={tagsText.title}>
      <Text color="quiet">{tagsText.intro}</Text>
      {error && <ErrorState error={error} onRetry={retry} />}
      {loaded ? SECTIONS.map(section) : !error && <Skeleton />}
      {editing && (
        <TagSheet
          key={editing.tag.key}
          {...editing}
          all={counts.map(count => count.tag)}
          onGone={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
