import { api } from './api';
import { useOutdated } from './outdated';

jest.mock('./server-config', () => ({ getServerConfig: async () => ({ supabaseUrl: 'http://localhost' }) }));
jest.mock('./supabase', () => ({
  getSupabase: async () => ({ auth: { getSession: async () => ({ data: {} }) } }),
}));
jest.mock('./online', () => ({ reportUnreachable: jest.fn(), unlessOffline: (work) => work }));

const { reportUnreachable } = jest.requireMock('./online');
const never = () => new Promise(() => {});
const json = { headers: new Headers({ 'content-type': 'application/json' }) };
const stopSharing = (options?) => api('DELETE /me/sharing', {}, options).catch(({ code }) => code);
const outcomeAfter = async (ms, outcome) => {
  await jest.advanceTimersByTimeAsync(ms);
  return Promise.race([outcome, 'still waiting']);
};

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

test.each([
  ['gets no answer', never],
  ['gets half an answer', async () => ({ ok: true, ...json, json: never })],
])('a write that %s ends, and its connection with it', async (_, answer) => {
  global.fetch = jest.fn(answer);
  expect(await outcomeAfter(40_000, stopSharing())).toBe('offline');
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  expect(reportUnreachable).toHaveBeenCalled();
});

test('a large body gets the time that a weak signal needs for it', async () => {
  global.fetch = jest.fn(never);
  const body = { entries: [{ note: 'x'.repeat(1_000_000) }] };
  const outcome = api('PUT /logbook/entries', { body }).catch(({ code }) => code);
  expect([await outcomeAfter(100_000, outcome), await outcomeAfter(100_000, outcome)]).toEqual([
    'still waiting',
    'offline',
  ]);
});

test('an aborted call ends at once, and says nothing about the network', async () => {
  global.fetch = jest.fn(never);
  const caller = new AbortController();
  const outcome = stopSharing({ signal: caller.signal });
  await outcomeAfter(100, outcome);
  caller.abort();
  expect(await outcomeAfter(0, outcome)).toBe('offline');
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  expect(reportUnreachable).not.toHaveBeenCalled();
});

test('the app names its generation, and learns that it is too old', async () => {
  const error = { code: 'update_required', message: 'Update the app.' };
  global.fetch = jest.fn(async () => ({ status: 426, ...json, json: async () => ({ error }) }));
  expect(await stopSharing()).toBe('update_required');
  expect(fetch.mock.calls[0][1].headers['app-generation']).toMatch(/^\d+$/);
  expect(useOutdated.getState()).toBe(true);
});
