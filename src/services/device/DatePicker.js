import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

/** Open while mounted. It ends with `onConfirm(date)` or `onCancel()`. */
export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
