import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom safe area inset, or 0 in a tab, where the tab bar already covers it. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTab ? 0 : insets.bottom;
}
