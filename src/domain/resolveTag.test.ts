import { resolveTag } from './resolveTag';

const UID = '04112233445566';
const TAG = {
  uid: UID,
  content: { kind: 'point', pointType: 'energy', pointId: 'point-1' },
} as const;

describe('resolveTag', () => {
  it.each([
    ['matched', 'the record and the UID match', { tagUid: UID }],
    [
      'uid_mismatch',
      'the record was copied to another chip',
      { tagUid: '04FFFFFFFFFFFF' },
    ],
    ['uid_mismatch', 'the tag was retired', {}],
    ['archived', 'the point is archived', { tagUid: UID, archived: true }],
  ])('returns %s when %s', (outcome, _condition, point) => {
    expect(resolveTag(TAG, { isLoaded: true, findPoint: () => point })).toEqual(
      { outcome, point },
    );
  });

  it('returns unregistered for an unknown point', () => {
    expect(
      resolveTag(TAG, { isLoaded: true, findPoint: () => undefined }),
    ).toEqual({ outcome: 'unregistered' });
  });

  it('returns catalogue_missing for an unknown point before the catalogue has loaded', () => {
    expect(
      resolveTag(TAG, { isLoaded: false, findPoint: () => undefined }),
    ).toEqual({ outcome: 'catalogue_missing' });
  });
});
