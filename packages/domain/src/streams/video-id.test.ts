import { expect, test } from 'vitest';
import { readVideoId } from './video-id.ts';

test.each([
  ' abc-DEF_123 ',
  'https://www.youtube.com/watch?v=abc-DEF_123',
  'https://m.youtube.com/watch?app=desktop&v=abc-DEF_123&t=4',
  'youtu.be/abc-DEF_123?si=x',
  'https://youtube.com/live/abc-DEF_123',
])('%s names the video', (text) => {
  expect(readVideoId(text)).toBe('abc-DEF_123');
});

test.each(['short', 'abc-DEF_1234', 'https://elsewhere.example/abc-DEF_123', 'abc"><b>123'])(
  '%s does not',
  (text) => {
    expect(readVideoId(text)).toBeUndefined();
  },
);
