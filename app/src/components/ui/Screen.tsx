import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type RefObject, useContext } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@i18n/common';
import { useOnline } from '@store/connection';
import { column, space, themedStyles } from '@theme/index';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFooter } from './ScreenFooter';
import { shrinkable, Text } from './Text';

interface ScreenProps {
  title: string;
  /** Buttons at the right of the title. */
  action?: ReactNode;
  /** Pinned under the title. */
  pinned?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself; give it `listContent`. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** What being offline means on this screen. */
  offlineMessage?: string;
  /** False on a screen with nowhere to go back to. Tabs never show the arrow. */
  back?: boolean;
  children: ReactNode;
}

/** A screen's frame: title, back arrow, offline banner, safe areas and room for the keyboard. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, action, pinned, footer, scroll = true, scrollRef, children } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const back = !isTab && props.back !== false;
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    // The keyboard covers the home bar, so the room kept for that bar counts towards it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safe.paddingBottom}
      style={styles.page}
    >
      <View style={[styles.fill, safe]}>
        <Row gap="xs" style={[styles.header, back && styles.headerWithBack]}>
          {back && (
            <IconButton icon="back" label={common.back} onPress={() => navigation.goBack()} />
          )}
          <Text
            role="heading"
            variant={back ? 'heading' : 'title'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {action}
        </Row>
        {(!online || !!pinned) && (
          <View style={styles.pinned}>
            <OfflineBanner message={props.offlineMessage} />
            {pinned}
          </View>
        )}
        {scroll ? (
          <FormScroll ref={scrollRef} contentContainerStyle={listContent}>
            {children}
          </FormScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <ScreenFooter aboveTabs={isTab}>{footer}</ScreenFooter>}
      </View>
    </KeyboardAvoidingView>
  );
}

export const { listContent } = StyleSheet.create({
  listContent: {
    ...column,
    gap: space.lg,
    padding: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  title: { ...shrinkable, flex: 1 },
  header: { ...column, minHeight: 56, paddingLeft: space.lg, paddingRight: space.sm },
  headerWithBack: { paddingLeft: space.xs },
  pinned: { ...column, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
