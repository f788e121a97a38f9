import { trip } from '@spotter/domain/trips/trip';
import { screen } from '@testing-library/react-native';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { renderScreen } from '@/testing/render-screen';
import { sampleAnswer } from '@/testing/sample-answer';
import { TripsScreen } from './trips-screen';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
afterAll(() => queryClient.clear());

test('an overnight flight stands under both days, and its time names the day under the first', async () => {
  const sample = sampleAnswer(trip);
  const landing = { ...sample.movements[0], direction: 'arr', expectedAt: '2030-02-10T04:30:00Z' };
  const items = [{ ...sample, day: '2030-02-09', movements: [landing] }];
  jest
    .mocked(api)
    .mockImplementation(async (key) => (key === 'GET /trips' ? { items, nextCursor: null } : []));
  await renderScreen(<TripsScreen />);
  expect(screen.getByText(/^Samstag, 9\. Februar/)).toBeOnTheScreen();
  expect(screen.getByText(/^Sonntag, 10\. Februar/)).toBeOnTheScreen();
  expect(screen.getAllByText('05:30')).toHaveLength(2);
  expect(screen.getAllByText(/^Landung So/)).toHaveLength(1);
});
