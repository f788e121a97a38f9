import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useApiQueryToEdit } from './queries';
import { queryClient } from './query-client';

jest.mock('../server/api', () => ({ api: () => new Promise(() => {}) }));

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

test('on a link that hangs, a form starts from what the device has within two seconds', async () => {
  jest.useFakeTimers();
  const request = { params: { id: 'a' } };
  queryClient.setQueryData(['GET /logbook/entries/:id', 'one', request], { id: 'a', note: 'Regen' });
  const { result } = await renderHook(() => useApiQueryToEdit('GET /logbook/entries/:id', request), {
    wrapper,
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(result.current.data).toBeUndefined();
  await act(() => jest.advanceTimersByTimeAsync(900));
  expect(result.current.data).toMatchObject({ note: 'Regen' });
});
