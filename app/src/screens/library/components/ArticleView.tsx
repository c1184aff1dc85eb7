import type { ReactElement } from 'react';
import { Notice, Stack, Text } from '@components/ui';
import { categoryNames, library } from '@i18n/content';
import type { Article } from '@marea/core';
import { ArticleBody } from './ArticleBody';
import { ValidatedBadge } from './ArticleRow';

export function ArticleView({ article }: { article: Article }): ReactElement {
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text variant="label" color="brand">
          {categoryNames[article.category]}
        </Text>
        <Text role="heading" variant="title">
          {article.title}
        </Text>
        <ValidatedBadge article={article} />
        {!article.validated_by && (
          <Text variant="small" color="quiet">
            {library.notValidated}
          </Text>
        )}
      </Stack>
      <Notice message={library.educational} />
      <ArticleBody markdown={article.body_markdown} />
    </Stack>
  );
}
