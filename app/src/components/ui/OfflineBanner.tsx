import type { ReactElement } from 'react';
import { common } from '@i18n/common';
import { useOnline } from '@store/connection';
import { Notice } from './Notice';

export function OfflineBanner({
  message = common.offline,
}: {
  message?: string;
}): ReactElement | null {
  return useOnline() ? null : <Notice tone="premenstrual" icon="offline" message={message} />;
}
