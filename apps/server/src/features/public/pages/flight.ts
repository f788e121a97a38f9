import { doubtText } from '@spotter/domain/sightings/reason-text';
import { whyTexts } from '@spotter/domain/sightings/why-text';
import { dotted } from '@spotter/domain/text/dotted';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { movementText } from '@spotter/domain/tips/public-movement';
import { html } from 'hono/html';
import { publishableMovements } from '../../tips/index.ts';
import type { Page } from '../layout.ts';
import { creditLine, drawnAs, flightPath, standingBadge, timeOf } from '../movements.ts';
import { aircraftHero, aircraftLine, aircraftPath, facts, liveryBadge, previewOf } from '../parts.ts';
import { coverPhotos } from '../photos.ts';
import type { Visit } from '../visit.ts';

export async function flightPage(visit: Visit, id: string): Promise<Page | undefined> {
  const { db, t, language, link } = visit;
  const [flight] = await publishableMovements(db, { id });
  if (!flight) return undefined;
  const { registration, type, airline, airport, farAirport, direction } = flight;
  const cover = (await coverPhotos(db, [registration]))(registration);
  const { title, lines } = movementText(flight, language);
  const route = direction === 'arr' ? [farAirport, airport] : [airport, farAirport];
  const why = dotted(...whyTexts(flight, language), !flight.off && doubtText(flight, language));

  // prettier-ignore
  const body = html`<article class="split">
    ${aircraftHero(visit, cover, drawnAs(flight))}
    <div class="stack">
      <div class="chips">${liveryBadge(visit, flight.livery)}${standingBadge(visit, flight)}</div>
      <div class="line apart top">
        <div class="tight"><h1 class="mono board">${registration ?? type}</h1><p class="muted">${aircraftLine(airline, type)}</p></div>
        ${timeOf(visit, flight)}
      </div>
      ${why && html`<p>${why}</p>`}
      ${flight.note && html`<p class="card words">${flight.note}</p>`}
      ${facts([
        [t.day, visit.dayText(berlinDayOf(flight.expectedAt))],
        [t.flight, flight.flightNo && html`<span class="mono">${flight.flightNo}</span>`],
        [t.route, farAirport && html`<span class="mono">${route.join(' – ')}</span>`],
      ])}
      <a class="button" href="${link(`/airport/${airport}`)}">${t.highlightsAt(airport)}</a>
      ${registration && html`<a class="button" href="${link(aircraftPath(registration))}">${t.aboutAircraft(registration)}</a>`}
      ${creditLine(visit, [flight])}
    </div>
  </article>`;
  const picture = previewOf(cover, drawnAs(flight));
  return { path: flightPath(flight), title, description: dotted(...lines), picture, unlisted: true, body };
}
