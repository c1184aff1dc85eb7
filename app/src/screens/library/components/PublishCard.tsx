import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Button, Card, Row, Stack, Text } from '@components/ui';
import { publishing } from '@i18n/content';
import { showFailure, showToast } from '@store/overlays';

interface PublishCardProps {
  item: { title: string; published: boolean };
  category: string;
  publish: UseMutationResult<unknown, Error, boolean>;
  badge?: ReactNode;
  /** Another button, beside the one that publishes. */
  children: ReactNode;
}

/** An article or a reel, as an admin sees it. */
export function PublishCard(props: PublishCardProps): ReactElement {
  const { item, category, publish, badge, children } = props;
  const { title, published } = item;
  const action = published ? publishing.unpublish : publishing.publish;
  const toggle = (): Promise<void> =>
    publish
      .mutateAsync(!published)
      .then(
        () => showToast(published ? publishing.nowDraft : publishing.nowPublished),
        showFailure,
      );
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{title}</Text>
        <Row wrap>
          <Text variant="small" color="quiet">
            {category}
          </Text>
          <Badge
            tone={published ? 'fertile' : 'premenstrual'}
            label={published ? publishing.published : publishing.draft}
          />
          {badge}
        </Row>
      </Stack>
      <Row wrap>
        <Button
          fill
          variant={published ? 'secondary' : 'primary'}
          label={action}
          aria-label={publishing.actOn(action, title)}
          busy={publish.isPending}
          onPress={toggle}
        />
        {children}
      </Row>
    </Card>
  );
}
