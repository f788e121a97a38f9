import { regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import { id } from '@spotter/domain/api/schemas';
import { Hono, type Context as HonoContext } from 'hono';
import { html } from 'hono/html';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { aircraftPath } from './parts.ts';
import { rationed } from './rationed.ts';

/** The protocol's limit for one file. */
const MOST_URLS = 50_000;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const SCHEMA = 'http://www.sitemaps.org/schemas/sitemap/0.9';

const photoIds = (db: Db) => db.selectFrom('private.publicPosts').select('id').orderBy('id');

const LISTS: Record<string, (db: Db, from: string) => Promise<string[]>> = {
  airports: async () =>
    regionalAirports.filter(({ watched }) => watched).map(({ code }) => `/airport/${code}`),
  async members(db) {
    const members = await db.selectFrom('private.publicMembers').select('id').limit(MOST_URLS).execute();
    return members.map((member) => `/member/${member.id}`);
  },
  async aircraft(db) {
    const aircraft = await db
      .selectFrom('private.publicPosts')
      .select('registration')
      .where('registration', 'is not', null)
      .union(db.selectFrom('liveries').select('registration').where('state', '=', 'verified'))
      .limit(MOST_URLS)
      .execute();
    return aircraft.map(({ registration }) => aircraftPath(registration ?? ''));
  },
  async photos(db, from) {
    const photos = await photoIds(db).where('id', '>=', from).limit(MOST_URLS).execute();
    return photos.map((photo) => `/post/${photo.id}`);
  },
};

/** Where each file of photos after the first begins. */
async function laterPhotoFiles(db: Db, from = FIRST_ID): Promise<string[]> {
  const next = await photoIds(db).where('id', '>=', from).offset(MOST_URLS).limit(1).executeTakeFirst();
  return next?.id ? [`/sitemap-photos.xml?from=${next.id}`, ...(await laterPhotoFiles(db, next.id))] : [];
}

/** The files lie at the root, because a sitemap speaks only for what is below it. */
export function sitemap(context: Context) {
  const { db } = context;
  const { PUBLIC_URL } = context.settings;
  const ration = rationed(context, 'sitemap');

  async function answer(http: HonoContext, root: string, entry: string, paths: string[]) {
    const entries = paths.map((path) => html`<${entry}><loc>${PUBLIC_URL + path}</loc></${entry}>`);
    // prettier-ignore
    const xml = await html`<?xml version="1.0" encoding="UTF-8"?><${root} xmlns="${SCHEMA}">${entries}</${root}>`;
    return http.body(String(xml), 200, { 'content-type': 'application/xml', 'cache-control': 'no-cache' });
  }

  const app = new Hono()
    .get('/robots.txt', (http) =>
      http.text(
        `User-agent: *\nDisallow: /functions/\nDisallow: /sign-in\nSitemap: ${PUBLIC_URL}/sitemap.xml\n`,
      ),
    )
    .get('/sitemap.xml', ration, async (http) => {
      const files = Object.keys(LISTS).map((name) => `/sitemap-${name}.xml`);
      return answer(http, 'sitemapindex', 'sitemap', [...files, ...(await laterPhotoFiles(db))]);
    });
  for (const [name, list] of Object.entries(LISTS)) {
    app.get(`/sitemap-${name}.xml`, ration, async (http) =>
      answer(http, 'urlset', 'url', await list(db, id.safeParse(http.req.query('from')).data ?? FIRST_ID)),
    );
  }
  return app;
}
