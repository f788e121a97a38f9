import { Readable } from 'node:stream';
import { id } from '@spotter/domain/api/schemas';
import { aircraftSvg, type Illustration } from '@spotter/domain/illustration/aircraft-svg';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import type { Context } from '../../core/context.ts';
import { storage } from '../../services/storage/index.ts';
import { rationed } from './rationed.ts';

/** The full size stays with members. */
const SIZES = ['thumb', 'feed', 'screen'] as const;
const FOR_A_DAY = { 'cache-control': 'public, max-age=86400' };

export const PREVIEW_SIZE = { width: 1200, height: 630 };

export const picturePath = (fileId: string, size: (typeof SIZES)[number]) =>
  `/public/pictures/${fileId}/${size}.jpg`;

type Drawn = Pick<Illustration, 'typeIcao' | 'airlineIcao' | 'livery'>;

/** Link previews take no SVG. */
export const drawingPath = ({ typeIcao, airlineIcao, livery }: Drawn, format: 'svg' | 'jpg') =>
  `/public/drawing.${format}?${new URLSearchParams({ type: typeIcao ?? '', airline: airlineIcao ?? '', livery: livery ?? '' })}`;

const drawnBy = ({ type, airline, livery }: Record<string, string | undefined>): Illustration => ({
  typeIcao: type,
  airlineIcao: airline,
  livery: livery || null,
  seed: `${type}${airline}${livery}`,
});

export const publicPictures = (context: Context) =>
  new Hono()
    // No signed link, redirect or cache may outlast the consent, so each request asks the database.
    .get('/pictures/:id/:file', async (http) => {
      const size = SIZES.find((name) => `${name}.jpg` === http.req.param('file'));
      const fileId = id.safeParse(http.req.param('id')).data;
      if (!size || !fileId) return http.notFound();
      const picture = await context.db
        .selectFrom('private.publicPictures')
        .select(['folder', 'kind', 'complete'])
        .where('id', '=', fileId)
        .executeTakeFirst();
      if (!picture) return http.notFound();

      const stored = size === 'screen' && !(picture.kind === 'image' && picture.complete) ? 'feed' : size;
      const headers = { etag: `"${stored}"`, 'cache-control': 'private, no-cache' };
      if (http.req.header('if-none-match') === headers.etag) return http.body(null, 304, headers);
      const bytes = await context.use(storage).read(`${picture.folder}${stored}.jpg`);
      return new Response(Readable.toWeb(Readable.from(bytes)) as ReadableStream, {
        headers: { ...headers, 'content-type': 'image/jpeg', 'x-content-type-options': 'nosniff' },
      });
    })
    .get('/drawing.svg', compress(), (http) =>
      http.body(aircraftSvg(drawnBy(http.req.query())), 200, {
        ...FOR_A_DAY,
        'content-type': 'image/svg+xml',
      }),
    )
    .get('/drawing.jpg', rationed(context, 'drawing'), async (http) => {
      const { default: sharp } = await import('sharp');
      const svg = aircraftSvg({ ...drawnBy(http.req.query()), ...PREVIEW_SIZE });
      const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
      return http.body(new Uint8Array(jpeg), 200, { ...FOR_A_DAY, 'content-type': 'image/jpeg' });
    });
