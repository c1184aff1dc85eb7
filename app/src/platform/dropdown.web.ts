import type { View, ViewStyle } from 'react-native';

/** Unlike no opacity, this also takes it out of the keyboard's way. */
export const unseen = { visibility: 'hidden' } as ViewStyle;

export const anchorShift = 0;

export async function canReachDropdown(): Promise<boolean> {
  return true;
}

export function enterDropdown(option: View | null, label: string): void {
  const element = option as unknown as HTMLElement | null;
  element?.closest('[aria-modal]')?.setAttribute('aria-label', label);
  // The dialog first notes where the focus was, to put it back on closing.
  setTimeout(() => element?.focus());
}
