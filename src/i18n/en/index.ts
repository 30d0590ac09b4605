import { common } from './common';
import { format } from './format';
import { navigation } from './navigation';

export const en = {
  common,
  format,
  navigation,
} as const;
