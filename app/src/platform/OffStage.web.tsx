import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactElement, ReactNode } from 'react';

const SHOWN: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };
/** Unlike `visibility`, this is not inherited, so it restyles nothing inside. */
const HIDDEN: CSSProperties = { ...SHOWN, contentVisibility: 'hidden' };

/** In a browser the tabs behind are only covered, and the keyboard could still reach them. */
export function OffStage({ children }: { children: ReactNode }): ReactElement {
  return <div style={useIsFocused() ? SHOWN : HIDDEN}>{children}</div>;
}
