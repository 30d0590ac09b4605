import { Platform } from 'react-native';
import type { DateTimePicker } from '../../DateTimePicker';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
