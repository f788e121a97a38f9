import { dayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { screen } from '@testing-library/react-native';
import { queryClient } from '@/platform/data/query-client';
import { renderScreen } from '@/testing/render-screen';
import { sampleAnswer } from '@/testing/sample-answer';
import { PlanFlights } from './plan-flights';

jest.mock('@/platform/server/api', () => ({ api: async () => [] }));
afterAll(() => queryClient.clear());

test('a runway that was seen in use is named, also with no spot for it', async () => {
  const plan = sampleAnswer(dayPlan);
  Object.assign(plan.entries[0].advice, { runway: { names: ['07R'], basis: 'observed' }, spots: [] });
  await renderScreen(<PlanFlights plan={plan} />);
  expect(screen.getByText(/07R/)).toBeOnTheScreen();
});
