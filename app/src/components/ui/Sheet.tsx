import type { ReactElement, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@i18n/common';
import { column, radius, space, themedStyles } from '@theme/index';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Row } from './Layout';
import { shrinkable, Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Called once it has gone. iOS shows one sheet at a time, so open the next from here. */
  onHidden?: () => void;
  children: ReactNode;
}

/** A bottom sheet. The only file that knows react-native-modal. */
export function Sheet({ visible, title, onClose, onHidden, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      // A keyboard that is already up would cover the sheet.
      onModalWillShow={() => Keyboard.dismiss()}
      onModalHide={onHidden}
      animationInTiming={250}
      animationOutTiming={200}
      backdropOpacity={0.55}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.room, { paddingTop: insets.top + space.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="quiet" label={common.close} onPress={onClose} />
          </Row>
          <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  title: { ...shrinkable, flex: 1 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
}));
