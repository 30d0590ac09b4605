import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

// `trailing` wraps below the text when it would leave the text less than one of these widths.
const MIN_TEXT_WIDTH = 120;
const MIN_WIDE_TEXT_WIDTH = '75%';
const MAX_SHORT_TITLE_LENGTH = 32;
const MAX_NORMAL_FONT_SCALE = 1.2;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Lines below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Replaces the accessible name of a pressable row, which is its title and subtitle. */
  label?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  label,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isTextWide =
    fontScale > MAX_NORMAL_FONT_SCALE || title.length > MAX_SHORT_TITLE_LENGTH;
  const flexBasis = isTextWide ? MIN_WIDE_TEXT_WIDTH : MIN_TEXT_WIDTH;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis }]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale
      label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {!trailing && <Icon name="chevron-forward" color="textSecondary" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
