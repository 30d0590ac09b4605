import { encodeNdefMessage } from './ndef';
import { createTagRecord, parseTagContent } from './tagRecord';

const ENERGY_POINT = {
  pointType: 'energy',
  pointId: '7d41c2aa-58e3-4b0f-9a16-e0c3b7f2d954',
} as const;
const TEST_POINT = {
  pointType: 'test',
  pointId: 'b86f03d9-2c7e-41a5-8d30-5fa9e14c6b72',
} as const;
const ENERGY_TEXT = 'LOTO:energy:7d41c2aa-58e3-4b0f-9a16-e0c3b7f2d954';
const TEST_TEXT = 'LOTO:test:b86f03d9-2c7e-41a5-8d30-5fa9e14c6b72';

function buildRecord(tnf, type, payload) {
  return {
    tnf,
    type: [...Buffer.from(type)],
    payload: [...Buffer.from(payload)],
  };
}

function buildUtf8Record(text, language = 'en') {
  return buildRecord(1, 'T', [
    language.length,
    ...Buffer.from(language + text),
  ]);
}

function buildUtf16Record(text, byteOrder, language = 'en') {
  const littleEndianBytes = Buffer.from(text, 'utf16le');
  const bytes =
    byteOrder === 'big-endian' ? littleEndianBytes.swap16() : littleEndianBytes;
  return buildRecord(1, 'T', [
    0x80 + language.length,
    ...Buffer.from(language),
    ...bytes,
  ]);
}

const URI_RECORD = buildRecord(1, 'U', '\x04example.com/plant');
const APPLICATION_RECORD = buildRecord(
  4,
  'android.com:pkg',
  'com.example.plant',
);

describe('createTagRecord', () => {
  it.each([
    [ENERGY_POINT, 'd101335402656e', ENERGY_TEXT],
    [TEST_POINT, 'd101315402656e', TEST_TEXT],
  ])('encodes %j as one short UTF-8 text record', (point, headerHex, text) => {
    const actual = encodeNdefMessage(createTagRecord(point));

    expect(actual).toEqual([
      ...Buffer.from(headerHex, 'hex'),
      ...Buffer.from(text),
    ]);
  });
});

describe('parseTagContent', () => {
  it.each([
    ['an energy point', [buildUtf8Record(ENERGY_TEXT)], ENERGY_POINT],
    ['a test point', [buildUtf8Record(TEST_TEXT)], TEST_POINT],
    [
      'a five-letter language code',
      [buildUtf8Record(ENERGY_TEXT, 'pt-BR')],
      ENERGY_POINT,
    ],
    ['an empty language code', [buildUtf8Record(TEST_TEXT, '')], TEST_POINT],
    [
      'big-endian UTF-16',
      [buildUtf16Record(`\uFEFF${ENERGY_TEXT}`, 'big-endian')],
      ENERGY_POINT,
    ],
    [
      'little-endian UTF-16',
      [buildUtf16Record(`\uFEFF${TEST_TEXT}`, 'little-endian', 'pt-BR')],
      TEST_POINT,
    ],
    [
      'UTF-16 without a byte order mark',
      [buildUtf16Record(ENERGY_TEXT, 'big-endian')],
      ENERGY_POINT,
    ],
    [
      'a record with an id field',
      [{ ...buildUtf8Record(ENERGY_TEXT), id: [0x31] }],
      ENERGY_POINT,
    ],
    [
      'a record after a URI',
      [URI_RECORD, buildUtf8Record(ENERGY_TEXT)],
      ENERGY_POINT,
    ],
    [
      'a record before a URI',
      [buildUtf8Record(TEST_TEXT), URI_RECORD],
      TEST_POINT,
    ],
    [
      'a record after an application record',
      [APPLICATION_RECORD, buildUtf8Record(TEST_TEXT)],
      TEST_POINT,
    ],
    [
      'a record before an application record',
      [buildUtf8Record(ENERGY_TEXT), APPLICATION_RECORD],
      ENERGY_POINT,
    ],
    ['a trailing newline', [buildUtf8Record(`${ENERGY_TEXT}\n`)], ENERGY_POINT],
    [
      'an upper-case id',
      [buildUtf8Record('LOTO:energy:7D41C2AA-58E3-4B0F-9A16-E0C3B7F2D954')],
      ENERGY_POINT,
    ],
    [
      'the same record twice',
      [buildUtf8Record(ENERGY_TEXT), buildUtf8Record(ENERGY_TEXT)],
      ENERGY_POINT,
    ],
  ])('parses %s', (_name, records, expected) => {
    expect(parseTagContent(records)).toEqual({ kind: 'point', ...expected });
  });

  it.each([
    ['no records', [], 'blank'],
    ['one empty record', [buildRecord(0, '', '')], 'blank'],
    ['other text', [buildUtf8Record('Válvula P-101', 'pt-BR')], 'foreign'],
    ['only a URI', [URI_RECORD], 'foreign'],
    [
      'the text in a MIME record',
      [buildRecord(2, 'text/plain', ENERGY_TEXT)],
      'foreign',
    ],
    [
      'two different points',
      [buildUtf8Record(ENERGY_TEXT), buildUtf8Record(TEST_TEXT)],
      'malformed',
    ],
    [
      'an unknown point type',
      [buildUtf8Record(`LOTO:valve:${ENERGY_POINT.pointId}`)],
      'malformed',
    ],
    [
      'a truncated id',
      [buildUtf8Record(ENERGY_TEXT.slice(0, -5))],
      'malformed',
    ],
    ['invalid message framing', null, 'malformed'],
    [
      'a language code longer than the payload',
      [buildRecord(1, 'T', [0x3f, 0x65, 0x6e])],
      'malformed',
    ],
    [
      'UTF-16 with an odd byte count',
      [buildRecord(1, 'T', [0x80, 0x00, 0x4c, 0x00])],
      'malformed',
    ],
    ['invalid UTF-8', [buildRecord(1, 'T', [0x00, 0xc3, 0x28])], 'malformed'],
    ['a text record without a payload', [buildRecord(1, 'T', '')], 'malformed'],
  ])('classifies %s', (_name, records, expected) => {
    expect(parseTagContent(records)).toEqual({ kind: expected });
  });

  it('classifies seeded random records without throwing or finding a point', () => {
    let state = 20270108;
    const nextInteger = limit => {
      state = (state * 48271) % 2147483647;
      return state % limit;
    };
    const nextBytes = maxLength =>
      Array.from({ length: nextInteger(maxLength) }, () => nextInteger(256));
    const nextRecord = () =>
      nextInteger(2) === 0
        ? buildRecord(1, 'T', nextBytes(120))
        : buildRecord(nextInteger(8), nextBytes(4), nextBytes(120));

    const kinds = Array.from(
      { length: 5000 },
      () =>
        parseTagContent(Array.from({ length: nextInteger(4) }, nextRecord))
          .kind,
    );

    expect(new Set(kinds)).toEqual(new Set(['blank', 'foreign', 'malformed']));
  });
});
