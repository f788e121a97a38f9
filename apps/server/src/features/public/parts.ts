import { typeByIcao } from '@spotter/domain/aircraft/aircraft-types';
import { airlineByIcao } from '@spotter/domain/aircraft/airlines';
import { dotted } from '@spotter/domain/text/dotted';
import { html } from 'hono/html';
import type { StoredAttachment } from '../attachments/index.ts';
import type { Html, Preview } from './layout.ts';
import type { Photo } from './photos.ts';
import { drawingPath, picturePath, PREVIEW_SIZE } from './pictures.ts';
import type { Visit } from './visit.ts';

type Drawn = Parameters<typeof drawingPath>[0];

export const aircraftPath = (registration: string) => `/aircraft/${encodeURIComponent(registration)}`;

export const aircraftLine = (airline?: string | null, type?: string | null) =>
  dotted(airlineByIcao(airline)?.name, typeByIcao(type)?.name ?? type);

export const photoTitle = ({ t }: Visit, photo: Photo) =>
  dotted(photo.registration, aircraftLine(photo.airline, photo.aircraftType), t.photoBy(photo.authorName));

export function previewOf(photo: Photo | undefined, drawn: Drawn = {}): Preview {
  const cover = photo?.media[0];
  return cover
    ? { path: picturePath(cover.id, 'feed') }
    : { path: drawingPath(drawn, 'jpg'), ...PREVIEW_SIZE };
}

// prettier-ignore
export const hero = ({ id, width, height }: StoredAttachment, alt: string, isFirst: boolean, mark?: Html | false) =>
  html`<figure class="hero"><picture>
    <source media="(min-width: 768px)" srcset="${picturePath(id, 'feed')}, ${picturePath(id, 'screen')} 2x">
    <img src="${picturePath(id, 'feed')}" alt="${alt}" width="${width}" height="${height}" ${isFirst ? html`fetchpriority="high"` : html`loading="lazy"`}>
  </picture>${mark}</figure>`;

/** A member's photo with its credit, or else a drawing. */
export function aircraftHero(visit: Visit, photo: Photo | undefined, drawn: Drawn) {
  const { t, link } = visit;
  if (photo?.media[0]) {
    const credit = html`<a class="badge" href="${link(`/post/${photo.id}`)}"
      >${t.photoBy(photo.authorName)}</a
    >`;
    return hero(photo.media[0], photoTitle(visit, photo), true, credit);
  }
  // prettier-ignore
  return html`<figure class="hero">
    <img src="${drawingPath(drawn, 'svg')}" alt="" width="1200" height="800"><span class="badge">${t.illustration}</span>
  </figure>`;
}

export function avatar(name: string, fileId: string | null) {
  if (fileId) return html`<img class="avatar" src="${picturePath(fileId, 'thumb')}" alt="" />`;
  const initials = name.split(/\s+/, 2).map(([first = '']) => first.toUpperCase());
  return html`<span class="avatar" aria-hidden="true">${initials}</span>`;
}

export const liveryBadge = ({ t }: Visit, livery?: string | null) =>
  livery && html`<span class="badge livery">${dotted(t.livery, livery)}</span>`;

export function facts(rows: [name: string, value: Html | string | null | undefined][]) {
  const known = rows.filter(([, value]) => value);
  // prettier-ignore
  return html`<dl class="card">${known.map(([name, value]) => html`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl>`;
}

// prettier-ignore
export const photoGrid = (visit: Visit, photos: Photo[]) =>
  html`<ul class="grid">${photos.map((photo, index) => html`<li><a href="${visit.link(`/post/${photo.id}`)}">
    <img src="${picturePath(photo.media[0]?.id ?? '', 'thumb')}" alt="${photoTitle(visit, photo)}" ${index === 0 ? html`fetchpriority="high"` : html`loading="lazy"`}>
    ${photo.registration && html`<span class="badge mono" aria-hidden="true">${photo.registration}</span>`}
  </a></li>`)}</ul>`;

// prettier-ignore
export const section = (title: string, content: Html) => html`<section class="stack"><h2>${title}</h2>${content}</section>`;

export const photoSection = (visit: Visit, title: string, photos: Photo[]) =>
  photos.length > 0 && section(title, photoGrid(visit, photos));

export const PHOTOS_PER_PAGE = { limit: 30 };

export const olderLink = ({ t, link }: Visit, path: string, cursor: string | null) =>
  cursor && html`<a class="button" rel="next" href="${link(path, { before: cursor })}">${t.older}</a>`;
