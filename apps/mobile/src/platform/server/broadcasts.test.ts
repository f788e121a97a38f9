import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from '../data/query-client';
import { useSession } from '../session/session';
import { useBroadcast } from './broadcasts';

const mockChannels = [];
const mockSetAuth = jest.fn(async () => {});
jest.mock('./supabase', () => ({
  getSupabase: async () => ({
    realtime: { setAuth: mockSetAuth },
    channel() {
      const channel = {
        on: (_type, _filter, send) => Object.assign(channel, { send }),
        subscribe: (report) => Object.assign(channel, { report }),
        unsubscribe: () => channel.report('CLOSED'),
      };
      mockChannels.push(channel);
      return channel;
    },
  }),
}));
const mockApi = jest.fn();
jest.mock('./api', () => ({ api: (...call) => mockApi(...call) }));
jest.useFakeTimers();

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const listen = (handler) => renderHook(() => useBroadcast({ name: 'ping' }, handler));

beforeEach(() => {
  mockChannels.length = 0;
  useSession.setState({ userId: 'lena' });
});

test('a channel that the server closed is joined again, and what was missed is fetched', async () => {
  const [heard, refetch] = [jest.fn(), jest.spyOn(queryClient, 'invalidateQueries')];
  const { unmount } = await listen(heard);
  mockChannels[0].report('SUBSCRIBED');
  mockChannels[0].report('CLOSED');
  await wait(3000);
  expect(refetch).not.toHaveBeenCalled();
  mockChannels[1].report('SUBSCRIBED');
  expect(refetch).toHaveBeenCalledTimes(1);

  mockChannels[1].send({ event: 'other', payload: 1 });
  mockChannels[1].send({ event: 'ping', payload: 2 });
  expect(heard.mock.calls).toEqual([[2]]);
  await unmount();
  await wait(10_000);
  expect(mockChannels).toHaveLength(2);
});

test('a screen that was left while the network was gone joins nothing when it is back', async () => {
  let connect;
  mockSetAuth.mockReturnValueOnce(new Promise((resolve) => (connect = resolve)));
  await (await listen(jest.fn())).unmount();
  await wait(10_000);
  connect();
  await wait(0);
  expect(mockChannels).toEqual([]);
});

test('a hint is read once for all listeners, in order with what follows, and dropped if its content is gone', async () => {
  const heard = jest.fn();
  const { unmount } = await renderHook(() => {
    useBroadcast({ name: 'added', readAt: 'GET /messages/:id' }, heard);
    useBroadcast({ name: 'added', readAt: 'GET /messages/:id' }, () => {});
    useBroadcast({ name: 'removed' }, heard);
  });
  let answer;
  mockApi
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)))
    .mockRejectedValueOnce({ code: 'not_found' });
  for (const [event, id] of [
    ['added:hint', 1],
    ['added:hint', 2],
    ['removed', 1],
    ['unheard:hint', 3],
  ])
    mockChannels[0].send({ event, payload: { id } });
  await wait(0);
  expect(heard).not.toHaveBeenCalled();

  answer({ id: 1, body: 'Am Zaun' });
  await wait(0);
  expect(heard.mock.calls).toEqual([[{ id: 1, body: 'Am Zaun' }], [{ id: 1 }]]);
  expect(mockApi.mock.calls).toEqual([1, 2].map((id) => ['GET /messages/:id', { params: { id } }]));
  await unmount();
  await wait(10_000);
});
