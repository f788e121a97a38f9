import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { endpoints } from '@spotter/domain/api/catalog';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { useSession } from '@/platform/session/session';
import { SAMPLE_ID, sampleAnswer } from './sample-answer';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
jest.mock('@/platform/server/broadcasts', () => ({ useBroadcast: () => {} }));
jest.mock('@/platform/session/session', () => ({
  ...jest.requireActual('@/platform/session/session'),
  startSession: () => {},
}));
jest.mock('@/platform/server/server-config', () => ({ getServerConfig: async () => ({}) }));

const APP = join(__dirname, '../app');
const PARAMS = { registration: 'D-ABYT', airport: 'FRA', page: 'terms' };
const SIGNED_OUT = ['/sign-in', '/mail-link'];
const ACTIVE = { suspendedAt: null, deletionRequestedAt: null };
let role;
beforeEach(() => void (role = 'admin'));

const paths = readdirSync(APP, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+native|\.web\./.test(file))
  .map((file) =>
    `/${file}`
      .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
      .replace(/\[(\w+)\]/g, (_, name) => PARAMS[name] ?? SAMPLE_ID)
      .replace('+', ''),
  )
  .map((path) => path || '/');

jest.mocked(api).mockImplementation(async (key) => {
  const { response } = endpoints[key];
  return key === 'GET /me'
    ? { ...sampleAnswer(response), ...ACTIVE, role }
    : response && sampleAnswer(response);
});

afterEach(() => queryClient.clear());

test.each(paths)('%s renders with the answers of its endpoints', async (path) => {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  const signedOut = SIGNED_OUT.includes(path);
  useSession.setState(signedOut ? { status: 'signedOut' } : { status: 'signedIn', userId: SAMPLE_ID }, true);

  await renderRouter(APP, { initialUrl: path });
  // Each round lets one more query that depends on another get its answer.
  for (let round = 0; round < 5; round++) await act(() => jest.advanceTimersByTimeAsync(100));

  const faults = errors.mock.calls.map(String).filter((message) => !message.includes('act('));
  errors.mockRestore();
  expect(faults).toEqual([]);
  expect(screen.getAllByTestId('screen').length).toBeGreaterThan(0);
  // The gate shows a screen of this name while it waits, and so does a crash.
  expect(screen.queryByRole('heading', { name: 'Spotter' })).toBeNull();
});

test.each([
  ['user', '/admin'],
  ['user', '/admin/spots'],
  ['user', '/admin/livery-import'],
  ['mod', '/admin/streams'],
])('a %s is kept out of %s', async (given, path) => {
  role = given;
  useSession.setState({ status: 'signedIn', userId: SAMPLE_ID }, true);
  await renderRouter(APP, { initialUrl: path });
  for (let round = 0; round < 5; round++) await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByText(/^Dieser Bereich ist für/)).toBeOnTheScreen();
});
