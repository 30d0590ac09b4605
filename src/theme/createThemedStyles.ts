import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { useIsDarkMode } from './DarkModeContext';

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(buildStyles(lightColors));
  const darkStyles = StyleSheet.create<Styles>(buildStyles(darkColors));

  return function useStyles(): Styles {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
