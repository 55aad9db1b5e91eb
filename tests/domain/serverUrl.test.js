import {parseServerUrl} from '../../src/domain/serverUrl';

const RELEASE = {allowsCleartext: false};

test.each([
  [' PPE.Example.com ', 'https://ppe.example.com'],
  ['https://example.com:8443/Kitpoint/', 'https://example.com:8443/Kitpoint'],
  ['[::1]:8443', 'https://[::1]:8443'],
])('"%s" is normalised to %s', (text, expected) => {
  expect(parseServerUrl(text, RELEASE)).toBe(expected);
});

test.each([
  '',
  'ftp://example.com',
  'https://ana@example.com',
  'example.com?x=1',
  'two words',
  'example.com:70000',
])('"%s" is not a server address', text => {
  expect(() => parseServerUrl(text, RELEASE)).toThrow(
    expect.objectContaining({code: 'invalid_server_url'}),
  );
});

test('a release build refuses http', () => {
  expect(() => parseServerUrl('HTTP://example.com', RELEASE)).toThrow(
    expect.objectContaining({code: 'https_required'}),
  );
});

test('a development build accepts http', () => {
  const serverUrl = 'http://localhost:5000';

  expect(parseServerUrl(serverUrl, {allowsCleartext: true})).toBe(serverUrl);
});
