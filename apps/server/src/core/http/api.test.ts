import { endpoints } from '@spotter/domain/api/catalog';
import { API_PATH } from '@spotter/domain/api/endpoint';
import { APP_GENERATION } from '@spotter/domain/api/generation';
import { afterAll, expect, test } from 'vitest';
import { routes } from '../../routes.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function patchMe(token, body) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}${API_PATH}/me`, { method: 'PATCH', headers, body });
  return { status: response.status, ...(await response.json()) };
}

test('the routes, the catalog and the OpenAPI document name the same endpoints', async () => {
  const { paths } = await (await fetch(`${server.url}${API_PATH}/openapi.json`)).json();
  const documented = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(routes.map(({ key }) => key).sort()).toEqual(Object.keys(endpoints).sort());
  expect(documented.sort()).toEqual(Object.keys(endpoints).sort());
});

test.each([
  ['{"displayName": ""}', 400, /displayName/],
  ['{"displayName": ', 400, /not valid JSON/],
  ['{"displayName": "a\\u0000b"}', 400, /NUL/],
  ['{"displayName": "\\ud800"}', 400, /Unicode/],
  ['{"timeZone": "Mars/Olympus"}', 400, /malformed/],
  [`{"a": ${'['.repeat(5000)}${']'.repeat(5000)}}`, 400, /nested/],
  [JSON.stringify({ bio: 'x'.repeat(300_000) }), 413, /larger than/],
])('bad body %# is refused with its cause', async (body, status, cause) => {
  const { token } = await server.member();
  expect(await patchMe(token, body)).toMatchObject({
    status,
    error: { message: expect.stringMatching(cause) },
  });
});

test("a token with another member's id in it is refused", async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  const [header, , signature] = lena.token.split('.');
  const forged = [header, jonas.token.split('.')[1], signature].join('.');
  expect(await patchMe(forged, '{}')).toMatchObject({ status: 401 });
});

test('a rate limit holds under parallel requests, for that member only, until its window ends', async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  const answers = await Promise.all(Array.from({ length: 125 }, () => patchMe(lena.token, '{}')));
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(5);
  expect(await patchMe(jonas.token, '{}')).toMatchObject({ status: 200 });
  server.clock.advance({ minutes: 1 });
  expect(await patchMe(lena.token, '{}')).toMatchObject({ status: 200 });
});

test('an app that is too old is told to update, also in a browser, and any other caller is served', async () => {
  const ask = (headers) => fetch(`${server.url}${API_PATH}/health`, { headers });
  const refusal = await ask({ 'app-generation': '1' });
  expect([refusal.status, (await refusal.json()).error.code]).toEqual([426, 'update_required']);
  expect(refusal.headers.get('access-control-allow-origin')).toBe('*');
  expect([(await ask({ 'app-generation': String(APP_GENERATION) })).ok, (await ask({})).ok]).toEqual([
    true,
    true,
  ]);
});
