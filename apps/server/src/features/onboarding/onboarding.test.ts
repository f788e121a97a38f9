import { TIP_AREAS } from '@spotter/domain/onboarding/progress';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const stepsOf = async (member) => (await member.api('GET /onboarding')).done;
const to = ({ id }) => ({ params: { id } });

test("saving the profile ticks it, and the device's language and zone do not", async () => {
  const lena = await server.member();
  await lena.api('PATCH /me', { body: { language: 'en', timeZone: 'Europe/Vienna' } });
  expect(await stepsOf(lena)).toEqual([]);

  await lena.api('PATCH /me', { body: {} });
  expect(await stepsOf(lena)).toEqual(['profile']);
});

test('the name given on the welcome screen ticks nothing', async () => {
  const lena = await server.member({ termsAcceptedAt: null });
  await lena.api('PATCH /me', { body: { displayName: 'Lena' } });
  expect(await stepsOf(lena)).toEqual([]);
});

test('a home airport ticks its step alone, though it brings an automatic alert', async () => {
  const lena = await server.member();
  await lena.api('PATCH /me', { body: { homeAirport: 'FRA' } });
  expect(await stepsOf(lena)).toEqual(['homeAirport']);
});

test('a sent request counts, a received one only once accepted, and the tick outlasts the friendship', async () => {
  const [lena, jonas] = await Promise.all([server.member(), server.member()]);
  await lena.api('PUT /friends/:id', to(jonas));
  expect([await stepsOf(lena), await stepsOf(jonas)]).toEqual([['friend'], []]);

  await jonas.api('PUT /friends/:id', to(lena));
  await jonas.api('DELETE /friends/:id', to(lena));
  expect([await stepsOf(lena), await stepsOf(jonas)]).toEqual([['friend'], ['friend']]);
});

test('skipping and every tip are remembered, for that member only', async () => {
  const [lena, stranger] = await Promise.all([server.member(), server.member()]);
  await lena.api('PUT /onboarding/skip');
  for (const area of [...TIP_AREAS, 'feed'])
    await lena.api('PUT /onboarding/tips/:area', { params: { area } });

  expect(await lena.api('GET /onboarding')).toEqual({ done: [], skipped: true, seenTips: TIP_AREAS });
  expect(await stranger.api('GET /onboarding')).toEqual({ done: [], skipped: false, seenTips: [] });
});

test('nobody ticks a step by claiming it', async () => {
  const lena = await server.member();
  const claim = lena.direct((db) => db.insertInto('onboardingMarks').values({ mark: 'step:post' }).execute());
  await expect(claim).rejects.toThrow(/row-level security/);
});
