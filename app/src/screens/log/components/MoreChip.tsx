import type { ReactElement } from 'react';
import { Chip } from '@components/ui';
import { dayLog } from '@i18n/mood';

/** How many chips of a group show before "More". */
export const FOLDED = 7;

export function MoreChip({ group, onPress }: { group: string; onPress: () => void }): ReactElement {
  return (
    <Chip icon="expand" label={dayLog.more} aria-label={dayLog.moreOf(group)} onPress={onPress} />
  );
}
