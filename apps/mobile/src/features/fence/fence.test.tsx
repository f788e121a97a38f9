import { entry } from '@spotter/domain/logbook/entry';
import { sighting } from '@spotter/domain/sightings/sighting';
import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/platform/data/query-client';
import { queueWrite } from '@/platform/outbox';
import { renderScreen } from '@/testing/render-screen';
import { sampleAnswer } from '@/testing/sample-answer';
import { confirmDelete } from '@/ui/overlays/dialogs';
import { PassRow } from './pass-row';

jest.mock('@/platform/outbox', () => ({ queueWrite: jest.fn(async () => {}) }));
jest.mock('@/ui/overlays/dialogs', () => ({ confirmDelete: jest.fn(async () => false) }));
beforeEach(jest.clearAllMocks);
afterAll(() => queryClient.clear());

const expectedAt = '2030-02-10T04:30:00Z';
const flight = { ...sampleAnswer(sighting), expectedAt };
const tapped = { ...sampleAnswer(entry), day: '2030-02-10', time: '05:30:00', postId: null };
Object.assign(tapped, { note: '', msn: '', extras: [], photoUrl: null, location: null });

function renderPass(now, entries = []) {
  const fence = { newForMe: [], runways: { arr: [], dep: [] } };
  const scene = { airport: { code: 'FRA' }, fence, entries, now: Date.parse(now) };
  return renderScreen(
    <PassRow scene={scene} pass={{ flight, direction: 'arr', time: Date.parse(expectedAt) }} />,
  );
}

test.each([
  [{}, 0],
  [{ note: 'Durchgestartet' }, 1],
  [{ photoUrl: 'https://community.example/file/' }, 1],
])('a tap on a logged pass whose line has gained %j asks %d times', async (gained, questions) => {
  await renderPass(expectedAt, [{ ...tapped, ...gained }]);
  await fireEvent.press(screen.getByLabelText('D-ABYT aus dem Logbuch nehmen'));
  expect(confirmDelete).toHaveBeenCalledTimes(questions);
  expect(queueWrite).toHaveBeenCalledTimes(1 - questions);
});

test.each([
  ['2030-02-09T22:00:00Z', /^So/],
  ['2030-02-10T01:00:00Z', /^Uhr/],
])("at %s, the morning's first landing has %s beside its time", async (now, word) => {
  await renderPass(now);
  expect(screen.getByText('05:30')).toBeOnTheScreen();
  expect(screen.getByText(word)).toBeOnTheScreen();
});
