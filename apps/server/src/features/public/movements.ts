import { CERTAINTY_WORDS } from '@spotter/domain/sightings/reason-text';
import { whyTexts } from '@spotter/domain/sightings/why-text';
import { dotted } from '@spotter/domain/text/dotted';
import { airportTimeText } from '@spotter/domain/time/airport-time';
import type { PublicMovement } from '@spotter/domain/tips/public-movement';
import { html } from 'hono/html';
import { aircraftLine } from './parts.ts';
import type { CoverOf } from './photos.ts';
import { drawingPath, picturePath } from './pictures.ts';
import type { Visit } from './visit.ts';

export const flightPath = ({ sightingId }: PublicMovement) => `/flight/${sightingId}`;

export const drawnAs = ({ type, airline, livery }: PublicMovement) => ({
  typeIcao: type,
  airlineIcao: airline,
  livery,
});

export function standingBadge({ t, language }: Visit, { off, certainty }: PublicMovement) {
  if (off) return html`<span class="badge danger">${t.off}</span>`;
  return (
    certainty !== 'confirmed' && html`<span class="badge">${CERTAINTY_WORDS[certainty][language]}</span>`
  );
}

// prettier-ignore
export const timeOf = ({ now, language, t }: Visit, { expectedAt, off, direction, airport }: PublicMovement) =>
  html`<span class="time">
    <time class="mono ${off && 'off'}" datetime="${expectedAt}">${airportTimeText(expectedAt, now, language)}</time>
    <small>${t[direction]} <span class="mono">${airport}</span></small>
  </span>`;

function row(visit: Visit, movement: PublicMovement, coverOf: CoverOf) {
  const { registration, type, airline, livery, note } = movement;
  const cover = coverOf(registration)?.media[0];
  // prettier-ignore
  return html`<li><a class="line row" href="${visit.link(flightPath(movement))}">
    <img src="${cover ? picturePath(cover.id, 'thumb') : drawingPath(drawnAs(movement), 'svg')}" alt="" loading="lazy">
    <span class="tight">
      <span class="chips"><b class="mono">${registration ?? type}</b>${standingBadge(visit, movement)}</span>
      ${livery && html`<small class="special">${livery}</small>`}
      <small>${dotted(aircraftLine(airline, type), ...whyTexts(movement, visit.language), note)}</small>
    </span>
    ${timeOf(visit, movement)}
  </a></li>`;
}

const creditsOf = (movements: PublicMovement[]) =>
  [...new Set(movements.flatMap(({ credit }) => credit ?? []))].join(', ');

export function creditLine({ t }: Visit, movements: PublicMovement[]) {
  const credits = creditsOf(movements);
  return credits && html`<small>${t.credit}: ${credits}</small>`;
}

// prettier-ignore
export const movementList = (visit: Visit, movements: PublicMovement[], coverOf: CoverOf) =>
  html`<ul>${movements.map((movement) => row(visit, movement, coverOf))}</ul>${creditLine(visit, movements)}`;
