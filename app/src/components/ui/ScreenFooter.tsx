import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useOverlays } from '@store/overlays';
import { column, size, space, themedStyles } from '@theme/index';

interface ScreenFooterProps {
  aboveTabs: boolean;
  children: ReactNode;
}

/** Tells toasts how high it reaches, so that none covers its buttons. */
export function ScreenFooter({ aboveTabs, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!focused) return;
    useOverlays.setState({ footerTop: height + (aboveTabs ? size.tabBar : 0) });
    return () => useOverlays.setState({ footerTop: 0 });
  }, [focused, height, aboveTabs]);

  return (
    <View style={styles.footer} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  content: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
