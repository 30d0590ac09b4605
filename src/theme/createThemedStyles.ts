import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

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
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
