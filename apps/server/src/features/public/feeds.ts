import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { spanOfToday } from '@spotter/domain/sightings/day';
import { airportFeedPath } from '@spotter/domain/sightings/feed-address';
import { withoutControls } from '@spotter/domain/text/without-controls';
import { movementText, type PublicMovement } from '@spotter/domain/tips/public-movement';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { Hono } from 'hono';
import { html } from 'hono/html';
import ical, { ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import type { Context } from '../../core/context.ts';
import { publishableMovements } from '../tips/index.ts';
import { SITE_NAME } from './layout.ts';
import { flightPath } from './movements.ts';
import { visitOf, type Visit } from './visit.ts';

const DAYS_AHEAD = 60;
const APPOINTMENT_MINUTES = 15;
const REFRESH_SECONDS = 1800;
/** A calendar's SEQUENCE is the seconds from here to the last change, which fit its 32 bits. */
const SEQUENCE_START = Date.parse('2026-01-01');

type Format = (visit: Visit, airport: string, movements: PublicMovement[]) => Promise<string>;

function entryOf({ settings, language }: Visit, movement: PublicMovement) {
  const { title, lines } = movementText(movement, language);
  return {
    title: withoutControls(title),
    text: withoutControls(lines.concat(movement.note ?? []).join('\n')),
    url: settings.PUBLIC_URL + flightPath(movement),
  };
}

const titleOf = ({ t }: Visit, airport: string) => `${t.highlightsAt(airport)} · ${SITE_NAME}`;

function statusOf({ off, certainty }: PublicMovement) {
  if (off) return ICalEventStatus.CANCELLED;
  return certainty === 'confirmed' ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE;
}

const calendar: Format = async (visit, airport, movements) =>
  ical({
    prodId: { company: SITE_NAME, product: 'Highlights' },
    name: titleOf(visit, airport),
    ttl: REFRESH_SECONDS,
    events: movements.map((movement) => {
      const { title, text, url } = entryOf(visit, movement);
      const [start, stamp] = [new Date(movement.expectedAt), new Date(movement.updatedAt)];
      return {
        ...{ start, stamp, url },
        id: movement.sightingId,
        sequence: Math.max(0, Math.floor((+stamp - SEQUENCE_START) / 1000)),
        end: addMinutes(start, APPOINTMENT_MINUTES),
        summary: title,
        description: text,
        location: airport,
        status: statusOf(movement),
        transparency: ICalEventTransparency.TRANSPARENT,
      };
    }),
  }).toString();

const atom: Format = async (visit, airport, movements) => {
  const { settings, language, now } = visit;
  const page = `${settings.PUBLIC_URL}/airport/${airport}`;
  const entries = movements.map((movement) => {
    const { title, text, url } = entryOf(visit, movement);
    // prettier-ignore
    return html`<entry>
      <id>urn:uuid:${movement.sightingId}</id><updated>${movement.updatedAt}</updated>
      <title>${title}</title><link href="${url}"/><summary>${text}</summary>
    </entry>`;
  });
  // prettier-ignore
  return String(await html`<?xml version="1.0" encoding="utf-8"?>
  <feed xmlns="http://www.w3.org/2005/Atom" xml:lang="${language}">
    <id>${page}</id><updated>${now.toISOString()}</updated>
    <title>${titleOf(visit, airport)}</title><author><name>${SITE_NAME}</name></author>
    <link href="${page}"/><link rel="self" href="${settings.PUBLIC_URL + airportFeedPath(airport, 'atom', language)}"/>
    ${entries}
  </feed>`);
};

const FORMATS = [
  { extension: 'ics', type: 'text/calendar', write: calendar },
  { extension: 'atom', type: 'application/atom+xml', write: atom },
];

/** An airport's highlights and tips from the start of today, for anyone to subscribe to. */
export const airportFeeds = (context: Context) =>
  new Hono().get('/airports/:file', async (http) => {
    const [code = '', extension] = http.req.param('file').split('.');
    const airport = regionalAirport(code.toUpperCase());
    const format = FORMATS.find((each) => each.extension === extension);
    if (!airport?.watched || !format) return http.notFound();
    const visit = visitOf(context, http);
    const span = { from: spanOfToday(visit.now).from, to: addDays(visit.now, DAYS_AHEAD) };
    const movements = await publishableMovements(visit.db, { airport: airport.code, ...span });
    return http.body(await format.write(visit, airport.code, movements), 200, {
      'content-type': `${format.type}; charset=utf-8`,
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-cache',
      vary: 'accept-language',
    });
  });
