import { QueryObserver } from '@tanstack/react-query';
import { invalidate } from './queries';
import { queryClient } from './query-client';

jest.mock('../server/api', () => ({}));
afterEach(() => queryClient.clear());

test('a first load that was answered before a change is made again', async () => {
  let arrive;
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)))
    .mockResolvedValue('after');
  const screen = new QueryObserver(queryClient, { queryKey: ['GET /spots/:id'], queryFn });
  const leave = screen.subscribe(() => {});

  const refreshed = invalidate('GET /spots/:id');
  arrive('before');
  await refreshed;
  expect(screen.getCurrentResult().data).toBe('after');
  leave();
});
