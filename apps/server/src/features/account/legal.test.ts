import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const imprint = 'Spotterverein e. V.\nhttps://verein.example';
const server = await startTestServer({
  settings: { LEGAL_IMPRINT: imprint, LEGAL_PRIVACY: ' https://verein.example/datenschutz ' },
});
afterAll(server.stop);

test.each([
  ['imprint', { text: imprint, url: null }],
  ['privacy', { text: null, url: 'https://verein.example/datenschutz' }],
  ['terms', { text: null, url: null }],
])('anyone reads the page %s as the operator set it', async (page, expected) => {
  expect(await server.signedOut.api('GET /legal/:page', { params: { page } })).toEqual(expected);
});
