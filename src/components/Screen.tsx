import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../theme/createThemedStyles';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../theme/MaxFontScaleContext';
import { spacing } from '../theme/tokens';
import { ConnectionBanner } from './ConnectionBanner';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  header: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll by themselves, as a List does. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  // An edge-to-edge Android window does not resize for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      <MaxFontScaleContext value={maxFontScales.header}>
        <ConnectionBanner />
      </MaxFontScaleContext>
      {isScrollable ? (
        <KeyboardAwareScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            !footer && { paddingBottom: bottomInset + spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          <MaxFontScaleContext value={maxFontScales.footer}>
            {footer}
          </MaxFontScaleContext>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
