import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  isSameDay,
  isSameYear,
  parseISO,
} from 'date-fns';

import { i18n } from '.';

/** An ISO 8601 string, milliseconds since the epoch, or a Date. */
type Instant = string | number | Date;

// The default of 3 fraction digits would show a failing reading of 0.0004 as 0.
const readingFormat = new Intl.NumberFormat('en-GB', {
  maximumSignificantDigits: 15,
  useGrouping: false,
});

// parseISO reads a date without a time as local midnight; the Date constructor reads it as UTC.
function parseInstant(instant: Instant): Date {
  return typeof instant === 'string' ? parseISO(instant) : new Date(instant);
}

/** "09:12" */
export function formatTime(instant: Instant): string {
  return format(parseInstant(instant), 'HH:mm');
}

/** "14 Sep 2027" */
export function formatDate(instant: Instant): string {
  return format(parseInstant(instant), 'd MMM yyyy');
}

/** "Today", "Mon 11 Jan" or, in another year, "14 Sep 2026". */
function formatDay(instant: Instant, now: number = Date.now()): string {
  const date = parseInstant(instant);
  switch (differenceInCalendarDays(date, now)) {
    case -1:
      return i18n.t('format.yesterday');
    case 0:
      return i18n.t('format.today');
    case 1:
      return i18n.t('format.tomorrow');
    default:
      return isSameYear(date, now)
        ? format(date, 'EEE d MMM')
        : formatDate(date);
  }
}

/** "Today 10:00" */
export function formatDateTime(
  instant: Instant,
  now: number = Date.now(),
): string {
  return `${formatDay(instant, now)} ${formatTime(instant)}`;
}

/** "09:12" for today, otherwise "Yesterday 09:12". */
export function formatTimestamp(
  instant: Instant,
  now: number = Date.now(),
): string {
  return isSameDay(parseInstant(instant), now)
    ? formatTime(instant)
    : formatDateTime(instant, now);
}

/** For use inside a sentence: "at 09:12", "yesterday at 09:12" or "on Mon 11 Jan at 09:12". */
export function formatTimePhrase(
  instant: Instant,
  now: number = Date.now(),
): string {
  const day = formatDay(instant, now);
  const time = formatTime(instant);
  switch (Math.abs(differenceInCalendarDays(parseInstant(instant), now))) {
    case 0:
      return i18n.t('format.inSentence.today', { time });
    case 1:
      return i18n.t('format.inSentence.adjacentDay', {
        day: day.toLowerCase(),
        time,
      });
    default:
      return i18n.t('format.inSentence.otherDay', { day, time });
  }
}

/** "Today 10:00–16:00" or "Today 22:00 – Tomorrow 06:00". */
export function formatWindow(
  start: Instant,
  end: Instant,
  now: number = Date.now(),
): string {
  return isSameDay(parseInstant(start), parseInstant(end))
    ? `${formatDateTime(start, now)}–${formatTime(end)}`
    : `${formatDateTime(start, now)} – ${formatDateTime(end, now)}`;
}

/** "5 minutes ago". An instant after `now`, which clock skew can cause, is "just now". */
export function formatAge(instant: Instant, now: number = Date.now()): string {
  const date = parseInstant(instant);
  return differenceInMinutes(now, date) < 1
    ? i18n.t('format.justNow')
    : formatDistanceStrict(date, now, { addSuffix: true });
}

/** "−0.5 V" */
export function formatReading(value: number, unit = ''): string {
  return `${readingFormat.format(value).replace('-', '−')} ${unit}`.trim();
}

/** "Ana, Marcus and Priya" */
export function formatList(
  items: readonly string[],
  conjunction: 'and' | 'or' = 'and',
): string {
  const lastItem = items.at(-1) ?? '';
  return items.length < 2
    ? lastItem
    : i18n.t(`format.list.${conjunction}`, {
        leadingItems: items.slice(0, -1).join(', '),
        lastItem,
      });
}

/** "P-101 · Boiler feed pump". Omits empty details. */
export function joinDetails(
  ...details: (string | false | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
