import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The height below an input that is revealed with it, for its hint or error. */
const MESSAGE_HEIGHT = 48;

/**
 * Keeps the focused input visible when a KeyboardAvoidingView shrinks this view. iOS would
 * leave the input behind a pinned footer, and Android would hide its error.
 */
export function KeyboardAwareScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportRef = useRef({ offset: 0, height: 0 });
  const isMotionReduced = useReducedMotion();

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    // measureLayout does not call back for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, inputTop, _width, inputHeight) => {
        const viewport = viewportRef.current;
        const offset = Math.min(
          inputTop,
          inputTop + inputHeight + MESSAGE_HEIGHT - viewport.height,
        );
        if (offset > viewport.offset) {
          scrollViewRef.current?.scrollTo({
            y: offset,
            animated: !isMotionReduced,
          });
        }
      },
    );
  }, [isMotionReduced]);

  // The layout changes before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return (): void => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      {...props}
    />
  );
}
