import { cityName } from '@spotter/domain/aircraft/city-names';
import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { cameraName, cameraSettings } from '@spotter/domain/attachments/camera-text';
import { dotted } from '@spotter/domain/text/dotted';
import { html } from 'hono/html';
import { signInPath, type Page } from '../layout.ts';
import {
  aircraftLine,
  aircraftPath,
  avatar,
  facts,
  hero,
  photoSection,
  photoTitle,
  previewOf,
} from '../parts.ts';
import { newestPhotos, photoById } from '../photos.ts';
import type { Visit } from '../visit.ts';

const MORE_PHOTOS = 6;

function airportFact({ link, language }: Visit, code: string | null) {
  const airport = regionalAirport(code);
  if (!airport?.watched) return code;
  const name = dotted(code, cityName(airport.city, language));
  return html`<a class="link" href="${link(`/airport/${code}`)}">${name}</a>`;
}

export async function photoPage(visit: Visit, id: string): Promise<Page | undefined> {
  const { db, t, link } = visit;
  const photo = await photoById(db, id);
  if (!photo) return undefined;
  const { authorId, authorName, registration, caption, camera } = photo;
  const more = await newestPhotos(db, MORE_PHOTOS)
    .where('authorId', '=', authorId)
    .where('id', '<>', id)
    .execute();
  const path = `/post/${photo.id}`;
  const title = photoTitle(visit, photo);
  const day = visit.dayText(photo.takenOn);
  const toVideo = html`<a class="badge" href="${signInPath(path)}">${t.watchVideo}</a>`;
  const [first, ...others] = photo.media.map((file, index) =>
    hero(file, title, index === 0, file.kind === 'video' && toVideo),
  );

  // prettier-ignore
  const body = html`<article class="split">
    ${first}
    <div class="stack beside">
      <div class="tight">
        ${registration ? html`<h1 class="mono board">${registration}</h1>` : html`<h1>${t.photoBy(authorName)}</h1>`}
        <p class="muted">${aircraftLine(photo.airline, photo.aircraftType)}</p>
      </div>
      ${caption && html`<p class="words">${caption}</p>`}
      <a class="line" href="${link(`/member/${authorId}`)}">
        ${avatar(authorName, photo.avatarId)}<span class="tight"><b>© ${authorName}</b><small>${t.portfolio}</small></span>
      </a>
      ${facts([
        [t.airport, airportFact(visit, photo.airport)],
        [t.takenOn, day],
        [t.camera, camera && cameraName(camera)],
        [t.lens, camera?.lens],
        [t.exposure, camera && cameraSettings(camera, t.locale)],
      ])}
      ${registration && html`<a class="button" href="${link(aircraftPath(registration))}">${t.aboutAircraft(registration)}</a>`}
    </div>
    ${others.length > 0 && html`<div class="stack">${others}</div>`}
  </article>
  ${photoSection(visit, t.moreBy(authorName), more)}`;
  return { path, title, description: caption || dotted(photo.airport, day), picture: previewOf(photo), body };
}
