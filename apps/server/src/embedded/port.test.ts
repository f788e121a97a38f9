import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { openPort } from './port.ts';

const SILENCE_MS = 100;
const port = await openPort('127.0.0.1', 0, SILENCE_MS);
port.answerWith((incoming, response) =>
  incoming.resume().on('end', () => pause(3 * SILENCE_MS).then(() => response.end())),
);
afterAll(() => port.close(0));

const put = () =>
  request({ host: '127.0.0.1', port: port.number, method: 'PUT', headers: { 'content-length': 4 } });

test('an upload that falls silent is cut off', async () => {
  const stalled = put();
  stalled.write('ha');
  expect(await once(stalled, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
});

test('an answer may take longer than that', async () => {
  expect(await once(put().end('half'), 'response')).toMatchObject([{ statusCode: 200 }]);
});
