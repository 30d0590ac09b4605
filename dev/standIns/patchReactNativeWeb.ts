import { AccessibilityInfo, Appearance } from 'react-native';

export function patchReactNativeWeb(): void {
  // react-native-web lacks this method.
  AccessibilityInfo.announceForAccessibilityWithOptions = (): void => undefined;

  // It reads the media query that it also listens to. If a render does so just after the scheme
  // changed, Chromium omits the change event.
  Appearance.getColorScheme = (): 'dark' | 'light' =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}
