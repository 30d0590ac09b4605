import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../theme/createThemedStyles';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../theme/MaxFontScaleContext';
import { radius, spacing } from '../theme/tokens';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const ENTER_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 320 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

/**
 * Options of a route whose root is a SheetFrame. On iOS, `transparentModal` would be
 * presented above the root view and cover toasts and confirmations.
 */
export const sheetRouteOptions: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export interface SheetFrameProps {
  /** The accessible name of the dialog. */
  label: string;
  title?: string;
  /** Requests closing. The sheet stays in position until its owner unmounts it. */
  onClose: () => void;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll by themselves; the sheet then takes its full height. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** A bottom sheet and its scrim, filling the parent. Inside a screen, use Sheet. */
export function SheetFrame({
  label,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const minScrimHeight = insets.top + spacing.xl;
  const [isFullHeight, setIsFullHeight] = useState(false);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      dragOffset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Animated.View style={[styles.fill, !isMotionReduced && ENTER_ANIMATION]}>
        <Pressable
          role="button"
          aria-label={t('components.dismiss')}
          onPress={() => onClose()}
          onLayout={({ nativeEvent }) =>
            setIsFullHeight(nativeEvent.layout.height < minScrimHeight + 1)
          }
          style={[{ height: minScrimHeight }, isScrollable && styles.growing]}
        />
        <Animated.View
          role="dialog"
          aria-label={label}
          style={[
            styles.panel,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.dragArea}>
              <View style={styles.handle} />
              {title ? (
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={maxFontScales.footer}
                >
                  {title}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <KeyboardAwareScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, isFullHeight && styles.dividedFooter]}>
              <MaxFontScaleContext value={maxFontScales.footer}>
                {footer}
              </MaxFontScaleContext>
            </View>
          ) : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { overflow: 'hidden', backgroundColor: colors.scrim },
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  dragArea: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.surface,
  },
  // At full height the content scrolls, and the divider shows where it is cut off.
  dividedFooter: { borderColor: colors.border },
}));
