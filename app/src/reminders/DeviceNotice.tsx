import type { ReactElement } from 'react';
import { Button, Notice } from '@components/ui';
import { reminders } from '@i18n/reminders';
import { notificationSystem, openNotificationSettings } from '@platform/notifications';
import { showFailure } from '@store/overlays';
import { checkDevice, useDeviceState } from './deviceState';

const text = reminders.settings;

/** Says what keeps reminders from this device, and what to do about it. */
export function DeviceNotice(): ReactElement | null {
  const { permission, failed } = useDeviceState();
  const open = openNotificationSettings;

  if (permission === 'unavailable') return <Notice message={text.unavailable} />;
  if (permission === 'denied') {
    return (
      <Notice message={text.howToAllow[notificationSystem]}>
        {open && (
          <Button
            variant="secondary"
            label={text.openSettings}
            onPress={() => open().catch(showFailure)}
          />
        )}
      </Notice>
    );
  }
  if (!failed) return null;
  return (
    <Notice tone="danger" message={text.failed}>
      <Button variant="secondary" label={text.retry} onPress={checkDevice} />
    </Notice>
  );
}
