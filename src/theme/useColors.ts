import { darkColors, lightColors, type Colors } from './colors';
import { useIsDarkMode } from './DarkModeContext';

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}
