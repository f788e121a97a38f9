import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { expect, test } from './support/test.ts';

test('a member downloads their data, asks for deletion and withdraws it', async ({ member }) => {
  const [anna, ben] = await Promise.all([member({ displayName: 'Anna' }), member()]);
  const found = () => ben.api('GET /members', { query: { q: 'Anna' } });
  await anna.page.goto('/settings/data');
  await anna.page.getByRole('button', { name: 'Export anfordern' }).click();
  const download = anna.page.waitForEvent('download');
  await anna.page.getByRole('button', { name: 'Herunterladen' }).click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(Buffer.from(files['data/profiles.json']).toString()).toContain('Anna');

  await anna.page.getByRole('button', { name: 'Löschung beantragen' }).click();
  await anna.page.getByRole('button', { name: 'Konto löschen' }).click();
  await expect(anna.page.getByText(/wird am 24. Okt. 2026 endgültig gelöscht/)).toBeVisible();
  expect(await found()).toEqual([]);

  await anna.page.getByRole('button', { name: 'Löschung widerrufen' }).click();
  await expect(anna.page.getByText('Schön, dass du bleibst.')).toBeVisible();
  expect(await found()).toHaveLength(1);
});
