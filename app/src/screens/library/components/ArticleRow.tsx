import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Stack, Tappable, Text } from '@components/ui';
import { library } from '@i18n/content';
import type { ArticleSummary } from '@marea/core';
import { space } from '@theme/index';

export function ValidatedBadge({ article }: { article: ArticleSummary }): ReactElement | null {
  if (!article.validated_by) return null;
  return <Badge tone="success" icon="validated" label={library.validated} />;
}

interface ArticleRowProps {
  article: ArticleSummary;
  detail?: string;
  onPress(): void;
}

export function ArticleRow({ article, detail, onPress }: ArticleRowProps): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Stack fill gap="xs">
        <Text variant="strong">{article.title}</Text>
        {!!detail && (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        )}
        <ValidatedBadge article={article} />
      </Stack>
      <Icon name="next" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
});
