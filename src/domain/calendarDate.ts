import { formatISO } from 'date-fns';

/** Returns the date in the device's time zone, in the API's form YYYY-MM-DD. */
export function toCalendarDate(date: Date | number): string {
  return formatISO(date, { representation: 'date' });
}
