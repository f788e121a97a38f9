import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { letteredPhoto } from '../testing/lettered-photo.ts';
import { runCli } from '../testing/server-process.ts';

const folder = await mkdtemp(join(tmpdir(), 'spotter-photos-'));
afterAll(() => rm(folder, { recursive: true }));

test(
  'a folder is read by names and pictures, and a broken file stops nothing',
  { timeout: 120_000 },
  async () => {
    const jpeg = await letteredPhoto('HB-JNA').jpeg().toBuffer();
    await mkdir(join(folder, '2024-05-17 ZRH'));
    const files = {
      '2024-05-17 ZRH/IMG_1.jpg': jpeg,
      'D-ABYT FRA.jpg': jpeg,
      'cut.jpg': jpeg.subarray(0, 2000),
      'notes.txt': 'D-AIMA',
    };
    for (const [path, content] of Object.entries(files)) await writeFile(join(folder, path), content);

    const { code, stdout, stderr } = await runCli(['photos', 'preview', '--json', '--threads', '1', folder]);
    expect(
      stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      {
        path: '2024-05-17 ZRH/IMG_1.jpg',
        registration: 'HB-JNA',
        airport: 'ZRH',
        date: '2024-05-17',
        source: 'picture',
      },
      { path: 'D-ABYT FRA.jpg', registration: 'D-ABYT', airport: 'FRA', date: null, source: 'words' },
      { path: 'cut.jpg', registration: null },
    ]);
    expect([code, stderr]).toEqual([0, expect.stringContaining('cut.jpg: the picture was not read')]);
  },
);

test('a file of candidates that is not one says what it should be', async () => {
  await writeFile(join(folder, 'candidates.json'), '{"a.jpg": "D-AIMA"}');
  expect(
    await runCli(['photos', 'preview', '--candidates', join(folder, 'candidates.json'), folder]),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('must map paths to lists of registrations'),
  });
});
