import { common } from './common';
import { components } from './components';
import { format } from './format';
import { navigation } from './navigation';
import { nfc } from './nfc';

export const en = {
  common,
  components,
  format,
  navigation,
  nfc,
} as const;
