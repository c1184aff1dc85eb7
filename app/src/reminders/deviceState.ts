import { create } from 'zustand';
import { askPermission, readPermission } from '@platform/notifications';
import type { Permission } from '@platform/notifications.types';

interface DeviceState {
  /** Null until it has been read. */
  permission: Permission | null;
  /** The last attempt to set the reminders failed. */
  failed: boolean;
  /** Goes up each time the device is looked at afresh, since its clock or zone may have changed. */
  checks: number;
}

export const useDeviceState = create<DeviceState>(() => ({
  permission: null,
  failed: false,
  checks: 0,
}));

function record(permission: Permission): void {
  useDeviceState.setState(({ checks }) => ({ permission, checks: checks + 1 }));
}

export function setFailed(failed: boolean): void {
  useDeviceState.setState({ failed });
}

/** Reads the permission, which she can change outside the app, and has the reminders set again. */
export function checkDevice(): Promise<void> {
  return readPermission().then(record, () => setFailed(true));
}

/** Shows the system's question if it still may be asked. True when reminders are allowed. */
export async function obtainPermission(): Promise<boolean> {
  const permission = await askPermission();
  record(permission);
  return permission === 'granted';
}
