import { SearchIndex } from './SearchIndex';

const codes = ['P-101', 'V-101', 'P-102', 'P-103'];

function createIndex() {
  const getFields = jest.fn(code => [code]);
  return { index: new SearchIndex(codes, getFields), getFields };
}

it.each([
  [' ', ['P-101', 'V-101']],
  ['p1', ['P-101', 'P-102']],
])('limits the matches of %j to maxCount', (query, expected) => {
  expect(createIndex().index.findMatches(query, 2)).toEqual(expected);
});

it('finds the items that a partial index lacks', () => {
  const { index } = createIndex();
  index.indexItems(2);

  expect(index.findMatches('p1', Infinity)).toEqual([
    'P-101',
    'P-102',
    'P-103',
  ]);
});

it('reads the fields of each item once', () => {
  const { index, getFields } = createIndex();

  index.findMatches('v', 1);
  index.indexItems(1);
  index.findMatches('103', Infinity);

  expect(getFields.mock.calls.flat()).toEqual(codes);
});
