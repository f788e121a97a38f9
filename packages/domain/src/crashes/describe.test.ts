import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeError } from './describe.ts';
import { crashEndpoints } from './endpoints.ts';

const thrown = (error, stack) => describeError(Object.assign(error, { stack }));

test.each([
  [
    'V8',
    '    at PostCard (https://spotter.example/_expo/static/js/web/[id]-3f.js:12:345)',
    'PostCard [id]-3f.js:12:345',
  ],
  ['V8, nameless', '    at https://spotter.example/entry-3f.js:1:2', '? entry-3f.js:1:2'],
  [
    'Hermes',
    '    at PostCard (address at /var/mobile/4F2A/main.jsbundle:1:345)',
    'PostCard main.jsbundle:1:345',
  ],
  ['Safari', 'PostCard@https://spotter.example/entry-3f.js:12:345', 'PostCard entry-3f.js:12:345'],
])('a frame of %s keeps its function and place, and no path', (_, line, frame) => {
  expect(thrown(new Error('No'), `Error: No\n${line}\n    at map (native)`).frames).toEqual([frame]);
});

test.each([
  [new TypeError("Cannot read property 'Lena' of undefined"), 'Cannot read property'],
  [new TypeError('post.media.map is not a function'), 'post.media.map is not a function'],
  [new TypeError('Invalid URL: https://spotter.example/?code=1'), 'Invalid'],
  [new RangeError('Invalid latitude 50.04'), 'Invalid latitude'],
  [new TypeError('No member lena@example.org'), 'No member'],
  [new Error('Lena wrote this\nat home (lena.js:1:2)'), ''],
])('%s says nothing of the member', (error, message) => {
  expect(thrown(error, String(error))).toEqual({ name: error.name, message, frames: [] });
});

test('whatever is thrown makes a report that the server takes', async () => {
  const errors = fc.record({ name: fc.string(), message: fc.string(), stack: fc.string() });
  const anything = fc.oneof(
    fc.anything(),
    errors.map((fields) => Object.assign(new Error(), fields)),
    fc.lorem({ maxCount: 30 }).map((words) => new TypeError(words)),
  );
  const around = { platform: 'web', build: 'a', screen: '', fatal: true };
  const isTaken = (error) =>
    crashEndpoints['POST /crashes'].body.safeParse({ ...around, ...describeError(error) }).success;
  await fc.assert(fc.property(anything, isTaken), { seed: 1 });
});
