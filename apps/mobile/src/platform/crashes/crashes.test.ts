import { startCrashReports } from './index';

jest.mock('../server/server-config', () => ({
  getServerConfig: async () => ({ supabaseUrl: 'http://localhost', publishableKey: 'key' }),
}));

const settled = () => jest.advanceTimersByTimeAsync(2000);

test('a fatal error still ends the app, and is reported without a token at the next start that has a signal', async () => {
  jest.useFakeTimers();
  const endApp = jest.fn();
  ErrorUtils.setGlobalHandler(endApp);
  global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  startCrashReports();
  const error = new TypeError("Cannot read property 'Lena' of undefined");
  ErrorUtils.getGlobalHandler()(error, true);
  await settled();
  expect(endApp).toHaveBeenCalledWith(error, true);

  startCrashReports();
  await settled();
  global.fetch = jest.fn(async () => new Response(null, { status: 204 }));
  for (let start = 0; start < 2; start++) {
    startCrashReports();
    await settled();
  }
  expect(fetch).toHaveBeenCalledTimes(1);
  const [, { headers, body }] = fetch.mock.calls[0];
  expect(Object.keys(headers)).toEqual(['content-type', 'apikey']);
  expect(JSON.parse(body)).toMatchObject({ name: 'TypeError', message: 'Cannot read property', fatal: true });
});
