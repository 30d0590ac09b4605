import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastOptions } from '../hooks/useToast';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, shadows, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { toneIcons } from './Notice';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();

  const showToast = useCallback((options: ToastOptions) => {
    setToast(options);
    AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return (): void => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Positioned below the header's buttons, clear of the keyboard and the pinned main action. */
function Toast({ message, tone = 'success' }: ToastOptions): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      accessible
      role="status"
      style={[
        styles.toast,
        { top: insets.top + sizes.touchTarget + spacing.sm },
      ]}
    >
      <Icon name={toneIcons[tone]} size={24} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
