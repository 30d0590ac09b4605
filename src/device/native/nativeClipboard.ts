import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../Clipboard';

export const nativeClipboard: Clipboard = {
  async writeText(text) {
    SystemClipboard.setString(text);
  },
};
