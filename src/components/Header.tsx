import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { getTitleVariant } from '../theme/getTitleVariant';
import {
  MaxFontScaleContext,
  maxFontScales,
} from '../theme/MaxFontScaleContext';
import { radius, sizes, spacing } from '../theme/tokens';
import { HeaderButton } from './HeaderButton';
import { Text } from './Text';

// With long names or large text, the panel scrolls instead of displacing the screen's content.
const MAX_PANEL_HEIGHT_RATIO = 0.25;

interface HeaderProps {
  title: string;
  /** The title size of a tab's root screen. */
  isLarge?: boolean;
  /** A line above the title. */
  eyebrow?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Content of a panel with rounded lower corners. */
  children?: ReactNode;
}

export function Header({
  title,
  isLarge = false,
  eyebrow,
  onBack,
  actions,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_PANEL_HEIGHT_RATIO;

  return (
    <View
      style={[
        styles.header,
        Boolean(children) && styles.panel,
        { paddingTop: insets.top + spacing.xs },
      ]}
    >
      <MaxFontScaleContext value={maxFontScales.header}>
        <View style={styles.bar}>
          {onBack && (
            <HeaderButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <View style={styles.titles}>
            {eyebrow ? <Text color="onHeaderSecondary">{eyebrow}</Text> : null}
            <Text
              role="heading"
              variant={getTitleVariant(title, isLarge ? 'title' : 'heading')}
              color="onHeader"
            >
              {title}
            </Text>
          </View>
          {actions}
        </View>
        {children ? (
          <ScrollView
            alwaysBounceVertical={false}
            scrollsToTop={false}
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight }}
            contentContainerStyle={styles.panelContent}
          >
            {children}
          </ScrollView>
        ) : null}
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // zIndex draws the rounded corners over the connection banner.
  header: {
    zIndex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  panel: {
    paddingBottom: spacing.gutter,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  panelContent: { gap: spacing.sm },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
}));
