import { listedSighting } from '@spotter/domain/sightings/sighting';
import { screen } from '@testing-library/react-native';
import { queryClient } from '@/platform/data/query-client';
import { api } from '@/platform/server/api';
import { renderScreen } from '@/testing/render-screen';
import { sampleAnswer } from '@/testing/sample-answer';
import { TodayCard } from './today-card';

jest.mock('@/platform/server/api', () => ({ api: jest.fn() }));
afterAll(() => queryClient.clear());

test('a flight after midnight names its day', async () => {
  const highlights = [{ ...sampleAnswer(listedSighting), expectedAt: '2030-02-10T00:30:00Z' }];
  jest.mocked(api).mockResolvedValue({ highlights, liveryCount: 1 });
  await renderScreen(<TodayCard />);
  expect(screen.getByText(/^So\.? 01:30/)).toBeOnTheScreen();
});
