import { parseRegistration, registrationKey } from '@spotter/domain/aircraft/registration';
import { dotted } from '@spotter/domain/text/dotted';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { addDays } from 'date-fns/addDays';
import { html } from 'hono/html';
import { sql } from 'kysely';
import { paginate } from '../../../core/database/paging.ts';
import { publishableMovements } from '../../tips/index.ts';
import { signInPath, type Page } from '../layout.ts';
import { movementList } from '../movements.ts';
import {
  aircraftHero,
  aircraftLine,
  aircraftPath,
  liveryBadge,
  olderLink,
  PHOTOS_PER_PAGE,
  photoSection,
  previewOf,
  section,
} from '../parts.ts';
import { coverPhotos, selectPhotos } from '../photos.ts';
import type { Visit } from '../visit.ts';

const SHOWN_FLIGHTS = 6;

async function liveryOf({ db, now }: Visit, key: string) {
  const { rows } = await sql<{ name: string; type: string | null; airline: string | null }>`
    select name, type, airline from private.livery_on(${key}, ${berlinDayOf(now)})
  `.execute(db);
  return rows[0];
}

/** It is made of public things alone. The table of aircraft is not one: it also learns from timetables. */
export async function aircraftPage(visit: Visit, typed: string): Promise<Page | undefined> {
  const { db, t, now, cursor } = visit;
  const registration = parseRegistration(typed);
  if (!registration) return undefined;
  const key = registrationKey(registration);
  const [livery, photos, coverOf, movements] = await Promise.all([
    liveryOf(visit, key),
    paginate(selectPhotos(db).where('registrationKey', '=', key), { ...PHOTOS_PER_PAGE, cursor }, [
      'publishedAt',
      'id',
    ]),
    coverPhotos(db, [registration]),
    publishableMovements(db, { registration, from: now, to: addDays(now, 7) }),
  ]);
  const [cover, flights] = [coverOf(registration), movements.slice(0, SHOWN_FLIGHTS)];
  const drawn = {
    typeIcao: livery?.type ?? flights[0]?.type ?? photos.items[0]?.aircraftType,
    airlineIcao: livery?.airline ?? flights[0]?.airline ?? photos.items[0]?.airline,
    livery: livery?.name,
  };
  const line = aircraftLine(drawn.airlineIcao, drawn.typeIcao);
  const path = aircraftPath(registration);
  const newAlert = `/alerts/new?kind=registration&value=${encodeURIComponent(registration)}`;

  // prettier-ignore
  const body = html`<article class="split">
    ${(cover || line) && aircraftHero(visit, cover, drawn)}
    <div class="stack">
      <div class="chips">${liveryBadge(visit, livery?.name)}</div>
      <div class="tight"><h1 class="mono board">${registration}</h1><p class="muted">${line}</p></div>
      <a class="button" href="${signInPath(newAlert, 'signUp')}">${t.alertFor(registration)}</a>
      ${photos.items.length === 0 && html`<p class="card muted">${t.noPhotos}</p>`}
      ${flights.length > 0 && section(t.nextFlights, movementList(visit, flights, coverOf))}
    </div>
  </article>
  ${photoSection(visit, t.photos, photos.items)}${olderLink(visit, path, photos.nextCursor)}`;
  return {
    ...{ path, body },
    title: dotted(registration, line, livery?.name),
    description: t.aircraftAbout(registration),
    picture: previewOf(cover, drawn),
    unlisted: !livery && photos.items.length === 0,
  };
}
