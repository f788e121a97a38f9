import { MAX_PIXELS } from '@spotter/domain/attachments/limits';
import { FRAME_EDGE } from '@spotter/domain/reading/limits';
import { evidenceOf } from '@spotter/domain/reading/picture/evidence';
import { identify, isSettled, type Guess } from '@spotter/domain/reading/picture/identify';
import type { Inscription } from '@spotter/domain/reading/picture/inscription';
import { inscriptionOf } from '@spotter/domain/reading/picture/spellings';
import sharp from 'sharp';
import type { Models } from './models.ts';
import { cutStrip, type Cut, type Raster } from './strip.ts';
import { textBoxes, type Box } from './text-boxes.ts';

/** A search for text: the picture at `edge` pixels, between two shares of its height. */
interface Pass {
  edge: number;
  top: number;
  bottom: number;
  /** What the passes before it must have found to make it needless. */
  unless(best: Guess): boolean;
}

const isRead = (best: Guess) => best.isRead && best.probability > 0.3;

/** Spotters put the fuselage near the middle, and finding text costs by the pixel. */
const PASSES: Pass[] = [
  { edge: 1600, top: 0.3, bottom: 0.8, unless: isSettled },
  { edge: 2560, top: 0.3, bottom: 0.8, unless: isSettled },
  { edge: 1600, top: 0.05, bottom: 0.34, unless: isRead },
  { edge: 1600, top: 0.76, bottom: 0.95, unless: isRead },
];

const FIRST_CUT: Cut = { along: 3.5, across: 1.9 };
const FURTHER_CUTS: Cut[] = [
  { along: 6, across: 2.6, stretch: 1.3 },
  { along: 4, across: 3.2, stretch: 0.9 },
  { along: 4, across: 2.4, slant: 0.15 },
  { along: 6, across: 2, tone: 'grey' },
  { along: 4, across: 2, tone: 'negative' },
  { along: 8, across: 3.8, stretch: 1.5, tone: 'grey' },
  { along: 4, across: 2, stretch: 1.6, tone: 'negative' },
];

/** Enlarging a thumbnail further shows nothing new. */
const MOST_ZOOM = 4;
const MOST_BOXES = 10;
const LEAST_SCORE = 0.6;
/** Longer lines are rows of windows or slogans. */
const LONGEST = 20;
const STEEPEST = Math.PI / 3;

const mayBeLettering = ({ width, height, angle, score }: Box) =>
  score >= LEAST_SCORE && width > 1.4 * height && width < LONGEST * height && Math.abs(angle) < STEEPEST;

async function decode(picture: string | Uint8Array): Promise<Raster> {
  const { data, info } = await sharp(picture, {
    autoOrient: true,
    limitInputPixels: MAX_PIXELS,
    failOn: 'error',
  })
    .resize(FRAME_EDGE, FRAME_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** In the raster's own pixels. Any shape of picture gets as many pixels as one of 3:2 with that edge. */
async function findBoxes(models: Models, raster: Raster, pass: Pass) {
  const zoom = Math.min(MOST_ZOOM, pass.edge / Math.sqrt(1.5 * raster.width * raster.height));
  const top = Math.floor(pass.top * raster.height);
  const rows = Math.ceil(pass.bottom * raster.height) - top;
  const [width, height] = [raster.width, rows].map(
    (side) => 32 * Math.max(1, Math.round((side * zoom) / 32)),
  ) as [number, number];
  const pixels = await sharp(raster.pixels, {
    raw: { width: raster.width, height: raster.height, channels: 3 },
  })
    .extract({ left: 0, top, width: raster.width, height: rows })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  const [scaleX, scaleY] = [raster.width / width, rows / height];
  return textBoxes(await models.detect({ pixels, width, height }))
    .filter(mayBeLettering)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_BOXES)
    .map((box) => ({
      ...box,
      x: box.x * scaleX,
      y: top + box.y * scaleY,
      width: box.width * scaleX,
      height: box.height * scaleY,
    }));
}

/** A line that may be a registration is worth further looks. */
async function readBox(models: Models, raster: Raster, box: Box) {
  const look = async (cut: Cut) =>
    inscriptionOf(await models.recognise(cutStrip(raster, box, cut)), {
      y: box.y / raster.height,
      width: Math.round(box.width),
    });
  const looks = [await look(FIRST_CUT)];
  if (evidenceOf(looks).isPromising) for (const cut of FURTHER_CUTS) looks.push(await look(cut));
  return looks.filter(({ letters }) => letters.length > 1);
}

/** The lettering in a picture. It searches closer and wider until a registration is beyond doubt. */
export async function readPicture(models: Models, picture: string | Uint8Array) {
  const raster = await decode(picture);
  const inscriptions: Inscription[] = [];
  for (const pass of PASSES) {
    const [best] = identify(evidenceOf(inscriptions));
    if (best && pass.unless(best)) break;
    for (const box of await findBoxes(models, raster, pass))
      inscriptions.push(...(await readBox(models, raster, box)));
  }
  return inscriptions;
}
