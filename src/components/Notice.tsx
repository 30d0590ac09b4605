import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';

export const toneIcons: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  /** Screen readers announce a `danger` notice when it appears. */
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: LinkAction;
}

export function Notice({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message] : []);

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <LineIcon name={icon} color={tone} />
      <View style={styles.body}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={styles.text}
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="detail" color={tone}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <TextLink
            {...action}
            tone={tone}
            alignment="flex-start"
            isUnderlined
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  text: { alignSelf: 'stretch' },
});
