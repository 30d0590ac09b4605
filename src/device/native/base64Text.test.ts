import fc from 'fast-check';
import { decodeBase64Text, encodeBase64Text } from './base64Text';

const unicodeText = fc.string({ unit: 'binary' });

it('encodes any text as Node does', () => {
  fc.assert(
    fc.property(unicodeText, text => {
      expect(encodeBase64Text(text)).toBe(Buffer.from(text).toString('base64'));
    }),
    { seed: 1 },
  );
});

it.each(['100% %C3%A9 + \0', 'Área › 150 °C', '遮断器 🔒'])(
  'decodes %j',
  text => {
    expect(decodeBase64Text(Buffer.from(text).toString('base64'))).toBe(text);
  },
);

it('replaces a lone surrogate and keeps a pair', () => {
  expect(decodeBase64Text(encodeBase64Text('é\udd12🔒\ud83d'))).toBe(
    'é\ufffd🔒\ufffd',
  );
});
