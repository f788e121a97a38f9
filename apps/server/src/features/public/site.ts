import { MEMBER_COOKIE } from '@spotter/domain/account/browser-session';
import { id } from '@spotter/domain/api/schemas';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { getCookie } from 'hono/cookie';
import type { Context } from '../../core/context.ts';
import { answerError } from '../../core/http/errors.ts';
import { airportFeeds } from './feeds.ts';
import { layout, PAGE_POLICY, type Page } from './layout.ts';
import { aircraftPage } from './pages/aircraft.ts';
import { airportPage } from './pages/airport.ts';
import { flightPage } from './pages/flight.ts';
import { photoPage } from './pages/photo.ts';
import { portfolioPage } from './pages/portfolio.ts';
import { publicPictures } from './pictures.ts';
import { sitemap } from './sitemap.ts';
import { visitOf, type Visit } from './visit.ts';

type Render = (visit: Visit, key: string) => Promise<Page | undefined>;

const byId =
  (render: Render): Render =>
  async (visit, key) =>
    id.safeParse(key).success ? render(visit, key) : undefined;

const PAGES: Record<string, Render> = {
  post: byId(photoPage),
  member: byId(portfolioPage),
  flight: byId(flightPage),
  aircraft: aircraftPage,
  airport: airportPage,
};

const HEADERS = {
  'content-security-policy': PAGE_POLICY,
  'x-content-type-options': 'nosniff',
  // Opting out must show at once, and the same address gives members the app.
  'cache-control': 'no-store',
  vary: 'accept-language, cookie',
};

/**
 * All that is served without an account. A member's request passes on to the web app, and so does one for something
 * that is not public, which a stranger therefore cannot tell from something that does not exist.
 */
export function publicSite(context: Context) {
  const site = new Hono();
  for (const [name, render] of Object.entries(PAGES)) {
    site.get(`/${name}/:key`, compress(), async (http, next) => {
      if (getCookie(http, MEMBER_COOKIE)) return next();
      const visit = visitOf(context, http);
      const page = await render(visit, http.req.param('key'));
      return page ? http.html(layout(visit, page), 200, HEADERS) : next();
    });
  }
  return site
    .route('/', sitemap(context))
    .route('/public', publicPictures(context))
    .route('/public', airportFeeds(context))
    .onError(answerError(context.log));
}
