import { parseServerUrl } from './serverUrl';

it.each([
  ['hasp.example.com', 'https://hasp.example.com'],
  ['  HTTPS://Hasp.Example.com/ ', 'https://hasp.example.com'],
  ['hasp.example.com:443', 'https://hasp.example.com'],
  ['hasp:8443', 'https://hasp:8443'],
  ['example.com/Hasp//', 'https://example.com/Hasp'],
  ['192.0.2.10:8443', 'https://192.0.2.10:8443'],
  ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
])('normalises %j to %s', (address, expectedUrl) => {
  expect(parseServerUrl(address, false)).toEqual({ url: expectedUrl });
});

it.each([
  'hasp example.com',
  'hasp,example.com',
  'hasp..example.com',
  'ana@example.com',
  'ftp://example.com',
  'https://',
  'https//example.com',
  'https:/example.com',
  'example.com:70000',
  'example.com/?page=1',
])('reports %j as malformed', address => {
  expect(parseServerUrl(address, true)).toEqual({ error: 'malformed' });
});

it('reports a blank address as empty', () => {
  expect(parseServerUrl('  ', true)).toEqual({ error: 'empty' });
});

it('refuses HTTP when it is not allowed', () => {
  expect(parseServerUrl('Http://example.com', false)).toEqual({
    error: 'insecure',
  });
});

it('accepts HTTP when it is allowed', () => {
  expect(parseServerUrl('http://localhost:8080', true)).toEqual({
    url: 'http://localhost:8080',
  });
});
