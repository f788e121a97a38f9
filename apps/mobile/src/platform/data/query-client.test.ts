import { ApiError } from '@spotter/domain/api/errors';
import { clearCache, openCache, queryClient } from './query-client';

let mockStored;
jest.mock('./cache-storage', () => ({
  cacheStorage: {
    read: async () => mockStored,
    write: async (text) => void (mockStored = text),
    remove: async () => {},
  },
}));
jest.mock('../updates/build', () => ({ __esModule: true, build: 'first' }));
jest.useFakeTimers();

async function restartAs(memberId) {
  await jest.advanceTimersByTimeAsync(1000);
  await clearCache();
  await openCache(memberId);
}

beforeEach(async () => {
  mockStored = undefined;
  await openCache('lena');
  queryClient.setQueryData(['GET /me'], 'Lena');
});
afterEach(clearCache);

test('the last answers are there after a restart, for their member alone', async () => {
  await queryClient.fetchQuery({ queryKey: ['secret'], queryFn: () => 'x', meta: { persist: false } });
  await restartAs('lena');
  expect(queryClient.getQueriesData({})).toEqual([[['GET /me'], 'Lena']]);
  await restartAs('jonas');
  expect(queryClient.getQueriesData({})).toEqual([]);
});

test.each([
  ['offline', 'Lena'],
  ['unavailable', 'Lena'],
  ['rate_limited', 'Lena'],
  ['not_found', undefined],
  ['forbidden', undefined],
])('after a refresh that ended in %s, a restart finds %s', async (code, kept) => {
  const queryFn = () => Promise.reject(new ApiError(code, 'No.'));
  await queryClient.prefetchQuery({ queryKey: ['GET /me'], queryFn, staleTime: 0, retry: false });
  await restartAs('lena');
  expect(queryClient.getQueryData(['GET /me'])).toBe(kept);
  expect(queryClient.getQueryState(['GET /me'])?.error).toBeFalsy();
});

test("of another build's answers, only those in today's shape are kept", async () => {
  const pages = (...items) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });
  const kept = [
    [['GET /admin/crashes', 'one', {}], []],
    [['GET /posts', 'pages', {}], pages()],
  ];
  const outdated = [
    [['GET /feed', 'pages', {}], pages({ post: 'in an old shape' })],
    [['GET /gone', 'one', {}], {}],
  ];
  for (const [key, data] of [...kept, ...outdated]) queryClient.setQueryData(key, data);
  await jest.advanceTimersByTimeAsync(1000);
  jest.requireMock('../updates/build').build = 'second';
  await restartAs('lena');
  expect(queryClient.getQueriesData({})).toEqual(kept);
});

test('a long list of pictures does not push the other answers off the device', async () => {
  queryClient.setQueryData(['GET /today'], 'Highlights');
  await jest.advanceTimersByTimeAsync(1000);
  for (let row = 0; row < 500; row++) queryClient.setQueryData(['GET /aircraft-pictures', row], []);
  await restartAs('lena');
  expect(queryClient.getQueryData(['GET /today'])).toBe('Highlights');
  expect(queryClient.getQueriesData({}).length).toBeLessThan(500);
});
