import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/server.ts';
import { seedForecast } from './forecast.ts';

const server = await startTestServer({ now: '2027-02-06T00:10:00Z', settings: { DEMO: '1' } });
afterAll(server.stop);
const admin = await server.member({ role: 'admin' });

test('the demo has a livery to forecast at any time of day, and a score for admins', async () => {
  for (let hour = 0; hour < 24; hour += 4) {
    await seedForecast(server.context);
    const { items } = await admin.api('GET /sightings', {
      query: { from: server.clock.now().toISOString() },
    });
    const likely = items.filter(
      ({ certainty, livery, reason }) => certainty === 'likely' && livery && reason,
    );
    expect(likely, `at hour ${hour}`).not.toEqual([]);
    server.clock.advance({ hours: 4 });
  }
  const { bands } = await admin.api('GET /admin/forecast');
  expect(bands.filter(({ cameTrue }) => cameTrue > 0).length).toBeGreaterThan(3);
});
