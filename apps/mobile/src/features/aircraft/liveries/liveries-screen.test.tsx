import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { MeContext } from '@/platform/session/me';
import { SAMPLE_ID as id } from '@/testing/sample-answer';
import { showMenu } from '@/ui/overlays/dialogs';
import { LiveriesScreen } from './liveries-screen';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
jest.mock('@/ui/overlays/dialogs', () => ({ showMenu: jest.fn() }));
jest.mock('./livery-row', () => ({ LiveryRow: ({ action }) => action }));

const livery = { id, registration: 'D-ABYT', name: 'Retro', standing: 'unchecked' };
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

afterAll(() => queryClient.clear());

test("marking a livery as checked sends none of its fields, which may be another moderator's by now", async () => {
  jest.mocked(api).mockImplementation(async (key) => ({
    items: key === 'GET /liveries' ? [livery] : [],
    nextCursor: null,
  }));
  await renderRouter({
    index: () => (
      <QueryClientProvider client={queryClient}>
        <MeContext value={{ id, role: 'mod' }}>
          <LiveriesScreen />
        </MeContext>
      </QueryClientProvider>
    ),
  });
  await settle();
  await fireEvent.press(screen.getByLabelText(/D-ABYT/));
  const [items] = jest.mocked(showMenu).mock.lastCall;
  await act(async () => items.find((item) => item?.label === 'Als geprüft markieren').onPress());
  await settle();

  const writes = jest.mocked(api).mock.calls.filter(([key]) => !key.startsWith('GET'));
  expect(writes.map(([key, { body }]) => [key, body])).toEqual([['PATCH /liveries/:id', {}]]);
});
