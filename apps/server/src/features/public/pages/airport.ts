import { cityName } from '@spotter/domain/aircraft/city-names';
import { regionalAirport, regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import { spanOfToday } from '@spotter/domain/sightings/day';
import { airportFeedPath, subscriptionUrl } from '@spotter/domain/sightings/feed-address';
import { whyTexts } from '@spotter/domain/sightings/why-text';
import { dotted } from '@spotter/domain/text/dotted';
import { airportTimeText } from '@spotter/domain/time/airport-time';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { html } from 'hono/html';
import { bestOfWeek } from '../../posts/index.ts';
import { publishableMovements } from '../../tips/index.ts';
import type { Page } from '../layout.ts';
import { drawnAs, movementList } from '../movements.ts';
import { photoSection, previewOf, section } from '../parts.ts';
import { coverPhotos, selectPhotos } from '../photos.ts';
import type { Visit } from '../visit.ts';

const MOST_COMING = 40;
const MOST_EARLIER = 10;

// prettier-ignore
const aside = ({ t, link, settings, language }: Visit, code: string) => html`<div class="stack">
  <section class="card stack">
    <div class="tight"><h2>${t.subscribe}</h2><p class="muted">${t.subscribeText}</p></div>
    <div class="chips">
      <a class="button" href="${subscriptionUrl(settings.PUBLIC_URL + airportFeedPath(code, 'ics', language))}">${t.calendar}</a>
      <a class="button" href="${airportFeedPath(code, 'atom', language)}">${t.atom}</a>
    </div>
  </section>
  <nav class="card stack"><h2>${t.otherAirports}</h2><div class="chips">
    ${regionalAirports.filter((other) => other.focus && other.code !== code).map((other) =>
      html`<a class="chip mono" href="${link(`/airport/${other.code}`)}">${other.code}</a>`)}
  </div></nav>
</div>`;

export async function airportPage(visit: Visit, typed: string): Promise<Page | undefined> {
  const { db, t, now, language } = visit;
  const airport = regionalAirport(typed.toUpperCase());
  if (!airport?.watched) return undefined;
  const { code } = airport;
  const [listed, best] = await Promise.all([
    publishableMovements(db, { airport: code, ...spanOfToday(now) }),
    bestOfWeek(selectPhotos(db), code, now).execute(),
  ]);
  // A highlight stays listed after its aircraft was swapped away, which a visitor who never saw it cannot make sense of.
  const movements = listed.filter(
    (each) => each.kind === 'tip' || each.livery || whyTexts(each, language).length > 0,
  );
  const coming = movements.filter(({ expectedAt }) => new Date(expectedAt) >= now).slice(0, MOST_COMING);
  const earlier = movements.filter(({ expectedAt }) => new Date(expectedAt) < now).slice(-MOST_EARLIER);
  const coverOf = await coverPhotos(
    db,
    [...coming, ...earlier].map(({ registration }) => registration),
  );
  const title = t.highlightsAt(cityName(airport.city, language));
  const day = visit.dayText(berlinDayOf(now));
  const expected = coming.filter(({ off }) => !off);
  const star = expected.find(({ livery }) => livery) ?? expected[0];
  const teasers = expected.map(
    (each) => `${airportTimeText(each.expectedAt, now, language)} ${each.registration ?? each.type}`,
  );

  // prettier-ignore
  const body = html`<div class="tight"><h1>${title}</h1><p class="muted"><span class="mono">${code}</span> · ${day}</p></div>
  <div class="split">
    <div class="stack">
      ${coming.length > 0 ? movementList(visit, coming, coverOf) : html`<p class="card muted">${t.noHighlights}</p>`}
      <small>${t.membersSeeMore}</small>
      ${photoSection(visit, t.bestOfWeek, best)}
      ${earlier.length > 0 && section(t.earlier, movementList(visit, earlier, coverOf))}
    </div>
    ${aside(visit, code)}
  </div>`;
  return {
    path: `/airport/${code}`,
    title: `${title} (${code})`,
    description: dotted(day, ...teasers),
    picture: star ? previewOf(coverOf(star.registration), drawnAs(star)) : previewOf(best[0]),
    atom: airportFeedPath(code, 'atom', language),
    body,
  };
}
