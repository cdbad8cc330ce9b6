import { requireApiUrl } from './api-url';

test('a release build refuses an address that is not https', () => {
  expect(() => requireApiUrl('http://api.example.org', { isRelease: true })).toThrow('https');
});

test('a development build may use the dev server over http', () => {
  expect(requireApiUrl('http://localhost:4000/', { isRelease: false })).toBe('http://localhost:4000');
});
