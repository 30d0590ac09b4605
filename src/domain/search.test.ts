import { matchesQuery } from './search';

const fields = ['P-101', 'Bomba de alimentação', undefined];

it.each([
  ['an empty query', '  '],
  ['another letter case', 'BOMBA'],
  ['surrounding spaces', ' p-101 '],
  ['a code without its hyphen', 'p101'],
  ['a word without its accents', 'alimentacao'],
  ['words from several fields in any order', 'bomba 101'],
])('matches %s', (_description, query) => {
  expect(matchesQuery(query, fields)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesQuery('bomba 102', fields)).toBe(false);
});
