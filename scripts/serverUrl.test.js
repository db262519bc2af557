const { resolveServerUrl } = require('./serverUrl');

test('a debug build defaults to the dev server', () => {
  expect(resolveServerUrl(undefined, { isRelease: false })).toBe('http://127.0.0.1:8080');
});

test('a debug build accepts HTTP', () => {
  expect(resolveServerUrl('http://localhost:9000', { isRelease: false })).toBe(
    'http://localhost:9000'
  );
});

test('surrounding spaces and a trailing slash are removed', () => {
  expect(resolveServerUrl(' https://chat.example.com/ ', { isRelease: true })).toBe(
    'https://chat.example.com'
  );
});

test.each([
  undefined,
  '',
  'http://chat.example.com',
  'chat.example.com',
  'https://example.com/api',
])('a release build rejects %p', setting => {
  expect(() => resolveServerUrl(setting, { isRelease: true })).toThrow('NANGAN_SERVER_URL');
});
