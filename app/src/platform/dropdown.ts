import { AccessibilityInfo, Platform, StatusBar, type View, type ViewStyle } from 'react-native';

/** Hides the dropdown library's own trigger, and leaves it there to be measured. */
export const unseen: ViewStyle = { opacity: 0 };

/** The library adds Android's status bar to a position that, edge to edge, already includes it. */
export const anchorShift = StatusBar.currentHeight ?? 0;

/** The library wraps its list in one accessible view, and VoiceOver cannot enter such a view. */
export async function canReachDropdown(): Promise<boolean> {
  return Platform.OS !== 'ios' || !(await AccessibilityInfo.isScreenReaderEnabled());
}

/** Names the open list and moves the keyboard's focus to this option. A phone needs neither. */
export function enterDropdown(_option: View | null, _label: string): void {}
