import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from './MaxFontScaleContext';

/** The scale at which body text is drawn in the calling component. */
export function useFontScale(): number {
  return Math.min(
    useWindowDimensions().fontScale,
    useContext(MaxFontScaleContext),
  );
}
