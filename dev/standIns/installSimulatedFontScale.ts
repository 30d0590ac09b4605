import { Dimensions } from 'react-native';

/** Returns a setter for the `fontScale` of Dimensions, which react-native-web fixes at 1. */
export function installSimulatedFontScale(): (fontScale: number) => void {
  let currentFontScale = 1;
  // This listener precedes the app's, which receive the same object.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });
  return fontScale => {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
