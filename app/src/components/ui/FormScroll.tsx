import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';
import { space } from '@theme/index';

/** Leaves room for the hint or error under a field. */
const MARGIN = space.xxl;

interface FormScrollProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

function revealFocusedField(scroll: ScrollView, content: View): void {
  const field = TextInput.State.currentlyFocusedInput();
  field?.measureLayout(
    content,
    (_left, top, _width, height) =>
      scroll.getNativeScrollRef()?.measureInWindow((_x, frameTop, _frameWidth, frameHeight) =>
        field.measureInWindow((_fieldX, fieldTop) => {
          if (fieldTop + height <= frameTop + frameHeight) return;
          scroll.scrollTo({ y: Math.min(top, top + height + MARGIN - frameHeight) });
        }),
      ),
    // The field is elsewhere, such as in the footer.
    () => {},
  );
}

/** Scrolls the focused field clear of the keyboard, which iOS does not do for a multiline one. */
export function FormScroll({ ref, ...rest }: FormScrollProps): ReactElement {
  const own = useRef<ScrollView>(null);
  const scroll = ref ?? own;
  const content = useRef<View>(null!);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (scroll.current) revealFocusedField(scroll.current, content.current);
    });
    return () => shown.remove();
  }, [scroll]);

  return (
    <ScrollView
      ref={scroll}
      innerViewRef={content}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}
