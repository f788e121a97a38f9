import { expect, test } from 'vitest';
import { readSpotFile } from './spot-file.ts';

const read = (text) => readSpotFile(new TextEncoder().encode(text));

test('reads every column of a German spreadsheet', async () => {
  const { spots } = await read(
    'Unsere Spots\n\nname;BREITE;Länge;Pisten;Brennweite;Leiter;Zugang\nHügel;50,0385;8,5925;25l / 7R;70–200 mm;Ja;Feldweg',
  );
  expect(spots).toMatchObject([
    {
      line: 4,
      name: 'Hügel',
      lat: 50.0385,
      lng: 8.5925,
      runways: ['25L', '07R'],
      focalMin: 70,
      focalMax: 200,
      ladder: true,
      accessNotes: 'Feldweg',
    },
  ]);
});

test.each([
  '50.5, 8.25',
  '50.5,8.25',
  '50,5 8,25',
  '50,5, 8,25',
  `50°30'00.0"N 8°15'00.0"E`,
  '50.5° N, 8.25° O',
  "N50°30' E8°15'",
])('reads the coordinates %s', async (position) => {
  const { spots } = await read(`Name\tKoordinaten\nHügel\t${position}`);
  expect(spots).toMatchObject([{ lat: 50.5, lng: 8.25 }]);
});

test.each([
  ['Hügel;500.385.000;8,59;;;', 'position'],
  ['Hügel;;;;;', 'position'],
  ['Hügel;95;8;;;', 'position'],
  [';50;8;;;', 'name'],
  ['Hügel;50;8;Nordbahn;;', 'runways'],
  ['Hügel;50;8;;200-70;', 'focal'],
  ['Hügel;50;8;;Tele;', 'focal'],
  ['Hügel;50;8;;;vielleicht', 'ladder'],
])('names the fault in %s', async (row, cause) => {
  expect(await read(`Name;Breite;Länge;Pisten;Brennweite;Leiter\n${row}`)).toMatchObject({
    spots: [],
    problems: [{ line: 2, cause }],
  });
});
