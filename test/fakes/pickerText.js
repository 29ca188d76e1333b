import { format, parse } from 'date-fns';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export const formatPickerText = (date, mode) => format(date, FORMATS[mode]);

/** Like a native picker, changes only the date or the time of `value` and stays within range. */
export function parsePickerText(text, { mode, value, minimumDate, maximumDate }) {
  const date = parse(text, FORMATS[mode], value);
  if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
