import { safePath } from './next-path';

test.each(['/', '/post/1?from=feed', '/aircraft/54+01'])('%s is a route of the app', (path) => {
  expect(safePath(path)).toBe(path);
});

test.each([
  '//evil.example',
  '/\\evil.example',
  '/\t/evil.example',
  'https://evil.example',
  'javascript:0',
  ['/'],
  undefined,
])('%j is not', (path) => expect(safePath(path)).toBeUndefined());
