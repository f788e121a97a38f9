import { endpoints } from '@spotter/domain/api/catalog';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { renderScreen, settle } from '@/testing/render-screen';
import { SAMPLE_ID, sampleAnswer } from '@/testing/sample-answer';
import { ConversationScreen } from './conversation-screen';
import { sendMessage } from './send';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
afterAll(() => queryClient.clear());

test('a first message that still waits shows in its chat, and the next one does not overtake it', async () => {
  const peer = { id: 'mara', displayName: 'Mara', avatarUrl: null };
  const sent = [];
  jest.mocked(api).mockImplementation(async (key, { body } = {}) => {
    if (key === 'GET /conversations/:id') return { ...sampleAnswer(endpoints[key].response), peer };
    if (key === 'GET /conversations/:id/messages') return { items: [], nextCursor: null };
    if (body?.body) sent.push(body.body);
    return new Promise(() => {});
  });
  await renderScreen(<ConversationScreen />, { query: `id=${SAMPLE_ID}` });
  await act(() => sendMessage({ recipientId: 'mara' }, { body: 'Servus' }, 'Servus'));
  await act(() => sendMessage({ recipientId: 'jonas' }, {}, 'Für Jonas'));
  await fireEvent.changeText(screen.getByLabelText('Nachricht'), 'Bist du da?');
  await fireEvent.press(screen.getByLabelText('Senden'));
  await settle();

  expect(screen.getByText('Servus')).toBeOnTheScreen();
  expect(screen.getByText('Bist du da?')).toBeOnTheScreen();
  expect(screen.queryByText('Für Jonas')).toBeNull();
  expect(sent).toEqual(['Servus']);
});
