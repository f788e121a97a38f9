/** Draws the app's icons from its logo: `node scripts/app-icons.ts`. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { LOGO } from '@spotter/domain/illustration/logo';
import sharp from 'sharp';

const FOLDER = join(import.meta.dirname, '../apps/mobile/assets');

const ground = (radius: number) => `<rect width="96" height="96" rx="${radius}" fill="${LOGO.ground}"/>`;
const mark = (frame: string) => `
  <path d="${LOGO.viewfinder}" fill="none" stroke="${frame}" stroke-width="5" stroke-linecap="round"/>
  <path d="${LOGO.aircraft}" transform="${LOGO.climb}" fill="${LOGO.ink}"/>`;

const ICONS = [
  { name: 'icon', pixels: 1024, viewBox: '0 0 96 96', shapes: ground(0) + mark(LOGO.frame) },
  { name: 'logo', pixels: 512, viewBox: '0 0 96 96', shapes: ground(22) + mark(LOGO.frame) },
  // Android's launchers may cut away all but a circle in the middle.
  { name: 'adaptive-icon', pixels: 1024, viewBox: '-24 -24 144 144', shapes: mark(LOGO.frame) },
  { name: 'glyph', pixels: 96, viewBox: '12 12 72 72', shapes: mark(LOGO.ink) },
];

await mkdir(FOLDER, { recursive: true });
for (const { name, pixels, viewBox, shapes } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
}
