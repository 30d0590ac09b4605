import { common } from './common';
import { components } from './components';
import { format } from './format';
import { navigation } from './navigation';

export const en = {
  common,
  components,
  format,
  navigation,
} as const;
