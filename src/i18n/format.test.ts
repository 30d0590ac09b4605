import { i18n } from '.';
import {
  formatAge,
  formatDate,
  formatDateTime,
  formatList,
  formatReading,
  formatTimePhrase,
  formatTimestamp,
  formatWindow,
  joinDetails,
} from './format';

const now = new Date('2027-01-08T09:41:00').getTime();

it.each([
  ['2027-01-08T10:00:00', 'Today 10:00'],
  ['2027-01-07T23:59:00', 'Yesterday 23:59'],
  ['2027-01-09T00:00:00', 'Tomorrow 00:00'],
  ['2027-01-11T06:30:00', 'Mon 11 Jan 06:30'],
  ['2026-09-14T06:30:00', '14 Sep 2026 06:30'],
])('formats the instant %s as "%s"', (instant, expected) => {
  expect(formatDateTime(instant, now)).toBe(expected);
});

it('formats a date without a time', () => {
  expect(formatDate('2027-09-14')).toBe('14 Sep 2027');
});

it.each([
  ['2027-01-08T09:12:00', '09:12'],
  ['2027-01-07T09:12:00', 'Yesterday 09:12'],
])('formats the timestamp %s as "%s"', (instant, expected) => {
  expect(formatTimestamp(instant, now)).toBe(expected);
});

it.each([
  ['2027-01-08T16:00:00', 'Today 10:00–16:00'],
  ['2027-01-09T06:00:00', 'Today 10:00 – Tomorrow 06:00'],
])('formats a window that ends at %s as "%s"', (end, expected) => {
  expect(formatWindow('2027-01-08T10:00:00', end, now)).toBe(expected);
});

it.each([
  ['2027-01-08T09:40:30', 'just now'],
  ['2027-01-08T09:45:00', 'just now'],
  ['2027-01-08T09:36:00', '5 minutes ago'],
  ['2027-01-06T09:41:00', '2 days ago'],
])('formats the age of %s as "%s"', (instant, expected) => {
  expect(formatAge(instant, now)).toBe(expected);
});

it.each([
  [0.3, '0.3 V'],
  [-0.5, '−0.5 V'],
  [0.0000004, '0.0000004 V'],
  [11000, '11000 V'],
])('formats the reading %d as "%s"', (value, expected) => {
  expect(formatReading(value, 'V')).toBe(expected);
});

it.each([
  [[], ''],
  [['Ana'], 'Ana'],
  [['Ana', 'Marcus', "O'Neil"], "Ana, Marcus and O'Neil"],
])('formats the list %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it.each([
  ['2027-01-08T09:12:00', 'at 09:12'],
  ['2027-01-07T09:12:00', 'yesterday at 09:12'],
  ['2027-01-11T09:12:00', 'on Mon 11 Jan at 09:12'],
])('phrases the instant %s as "%s"', (instant, expected) => {
  expect(formatTimePhrase(instant, now)).toBe(expected);
});

it('omits empty details', () => {
  expect(joinDetails('P-101', undefined, '', 'Pump')).toBe('P-101 · Pump');
});

it.each([
  [0, '0 locks'],
  [1, '1 lock'],
])('selects the plural form for %d', (count, expected) => {
  expect(i18n.t('common.lockCount', { count })).toBe(expected);
});
