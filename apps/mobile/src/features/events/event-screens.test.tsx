import { endpoints } from '@spotter/domain/api/catalog';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { renderScreen, settle } from '@/testing/render-screen';
import { SAMPLE_ID, sampleAnswer } from '@/testing/sample-answer';
import { confirmDelete, showMenu } from '@/ui/overlays/dialogs';
import { EventFormScreen } from './event-form-screen';
import { EventScreen } from './event-screen';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
jest.mock('@/ui/dates/date-input', () => jest.requireActual('@/ui/dates/date-input.web'));
jest.mock('@/ui/overlays/dialogs', () => ({
  ...jest.requireActual('@/ui/overlays/dialogs'),
  showMenu: jest.fn(),
  confirmDelete: jest.fn(),
}));

const sampleOf = (key) => endpoints[key].response && sampleAnswer(endpoints[key].response);
const times = {
  startsAt: new Date('2090-05-20T10:00').toISOString(),
  endsAt: new Date('2090-05-20T14:00').toISOString(),
};
const event = { ...sampleOf('GET /events/:id'), ...times, point: null, cancelled: true };
jest.mocked(api).mockImplementation(async (key) => (key === 'GET /events/:id' ? event : sampleOf(key)));
const query = `id=${SAMPLE_ID}`;

afterAll(() => queryClient.clear());

test('an event in another year names it', async () => {
  await renderScreen(<EventScreen />, { query });
  expect(screen.getByText('Samstag, 20. Mai 2090')).toBeOnTheScreen();
});

test('deleting an event says that its chat goes too', async () => {
  await renderScreen(<EventScreen />, { query });
  await fireEvent.press(screen.getByLabelText(/^Mehr/));
  await act(jest.mocked(showMenu).mock.lastCall[0].find((item) => item.label === 'Löschen').onPress);
  expect(jest.mocked(confirmDelete).mock.lastCall[0].message).toMatch(/Planungs-Chat/);
});

test('the end moves with the start until it is set itself', async () => {
  await renderScreen(<EventFormScreen />, { query });
  const field = (label) => screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  async function type(label, text) {
    await fireEvent.changeText(field(label), text);
    await fireEvent(field(label), 'blur');
    await settle();
  }
  await type('Beginn', '13.05.2090');
  expect(field('Ende')).toHaveDisplayValue('13.05.2090');
  await type('Ende', '15.05.2090');
  await type('Beginn', '14.05.2090');
  expect(field('Ende')).toHaveDisplayValue('15.05.2090');
});
