import { parseReading } from './parseReading';

it.each([
  ['0.3', 0.3],
  ['0,3', 0.3],
  [' 12 ', 12],
  ['-0,5', -0.5],
  ['− 0.5', -0.5],
  ['+1', 1],
  ['-0', 0],
  [',5', 0.5],
  ['5.', 5],
  ['0,300', 0.3],
  ['1.000', 1],
  ['1,0000', 1],
  ['1234,567', 1234.567],
  ['1 000', 1000],
  ['1\u202f000,5', 1000.5],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['1,000,000', 1000000],
])('parses %j as %d', (text, expected) => {
  expect(parseReading(text)).toEqual({ value: expected });
});

it.each([
  ['', 'empty'],
  [' - ', 'empty'],
  ['1,000', 'ambiguous'],
  ['-12,345', 'ambiguous'],
  ['12 V', 'not_a_number'],
  ['1 2', 'not_a_number'],
  ['0..3', 'not_a_number'],
  ['1,2,3', 'not_a_number'],
  ['1,000,5', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['.', 'not_a_number'],
  ['1000000001', 'too_large'],
  ['0.50000000000000001', 'too_precise'],
])('refuses %j as %s', (text, expected) => {
  expect(parseReading(text)).toEqual({ error: expected });
});
