import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, sizes, spacing } from '../theme/tokens';
import { tabs } from './tabs';

// At a larger scale, five labels do not fit in 320 dp.
const MAX_LABEL_SCALE = 1.25;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function openTab(route: Route<string>): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(tab => {
        const route = state.routes.find(({ name }) => name === tab.name);
        if (!route) {
          return null;
        }
        const isActive = route === state.routes[state.index];
        const label = t(`navigation.tabs.${tab.name}`);
        return (
          <PressableScale
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isActive && styles.activeIndicator]}
            >
              <Icon
                name={isActive ? tab.activeIcon : tab.icon}
                size={22}
                color={isActive ? 'onPrimary' : 'textSecondary'}
              />
            </View>
            <Text
              variant={isActive ? 'captionStrong' : 'caption'}
              color={isActive ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              numberOfLines={1}
            >
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.control,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  activeIndicator: { backgroundColor: colors.primary },
}));
