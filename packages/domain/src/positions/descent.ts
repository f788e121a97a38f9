import { typeByIcao } from '../aircraft/aircraft-types.ts';
import type { Point } from '../api/schemas.ts';
import { angleBetween, bearing, destination } from '../geo/sphere.ts';
import type { Flying } from '../sightings/inbound.ts';
import { fieldsNear, heightAbove, type Field } from './fields.ts';
import { km } from './report.ts';
import type { Airframe } from './track.ts';

/** A descent of three degrees, less the level stretches. */
const FEET_PER_KM = 165;
/** Above this, a descent can as well be a change of cruising level, and points at half a dozen fields. */
const HIGHEST_FEET = 17_000;
const FINAL_KM = 20;
/** The weight of a field that we do not know, or of no landing at all. */
const ELSEWHERE = 0.04;
const RUNWAY_NEEDED = { jumbo: 2200, widebody: 1900, narrowbody: 1400, turboprop: 900 };
/** For fields whose runways we do not know, by their size. */
const USUAL_RUNWAY = [0, 700, 1900, 3000];
const BELUGAS = ['A337', 'A3ST'];
const AIRBUS_WORKS = ['XFW', 'BRE'];
const AIR_BASE = /^(ET|LOX|LSM)/;

export const kmToGo = (aircraft: Flying, field: Pick<Field, 'elevationFeet'>) =>
  Math.max(0, heightAbove(field, aircraft)) / FEET_PER_KM;

/** 1 for a perfect fit. Vectors and level stretches are common, so it falls off slowly. */
const fit = (error: number) => 1 / (1 + error ** 2) ** 2;

/** How well height and course fit a way to the threshold by way of the gate, where the final approach starts. */
function fitOfApproach(aircraft: Flying, toGo: number, threshold: Point, gate: Point) {
  const way = km(aircraft, gate) + km(gate, threshold);
  const offCourse = Math.min(
    ...[gate, threshold].map((goal) => angleBetween(aircraft.track, bearing(aircraft, goal))),
  );
  const usualOffCourse = 12 + 70 * Math.exp(-km(aircraft, threshold) / 20);
  return fit((way - toGo) / (5 + 0.2 * toGo)) * fit(offCourse / usualOffCourse);
}

function runwayNeeded({ type }: Airframe) {
  const { body = 'turboprop', category } = typeByIcao(type) ?? {};
  if (category === 'light') return 0;
  return category === 'business' ? RUNWAY_NEEDED.turboprop : RUNWAY_NEEDED[body];
}

function fitOfField(aircraft: Flying, field: Field, metres: number) {
  const toGo = kmToGo(aircraft, field);
  if (field.thresholds.length === 0)
    return (USUAL_RUNWAY[field.size] ?? 0) >= metres
      ? fitOfApproach(aircraft, toGo * 0.9, field, field) / 2
      : 0;
  const fits = field.thresholds
    .filter(({ lengthMetres }) => lengthMetres >= metres)
    .map((threshold) => {
      const gate = destination(threshold, threshold.heading + 180, Math.min(FINAL_KM, toGo) * 1000);
      return fitOfApproach(aircraft, toGo, threshold, gate);
    });
  return Math.max(0, ...fits);
}

/** How readily such an aircraft goes to such a field. */
function appealOf(field: Field, { isState, type }: Airframe) {
  if (BELUGAS.includes(type ?? '') && AIRBUS_WORKS.includes(field.code)) return 20;
  const traffic = field.focus ? 4 : field.size === 3 ? 2 : field.watched ? 1 : field.size / 4;
  if (!AIR_BASE.test(field.icao ?? '')) return isState ? Math.min(traffic, 2.5) : traffic;
  const { category } = typeByIcao(type) ?? {};
  if (!isState) return 0.2;
  return category === 'military' ? 5 : category === 'business' ? 0.5 : 2;
}

/** The fields that an aircraft could be coming down to, the likeliest first, each with its chance. */
export function landingChances(aircraft: Flying, airframe: Airframe) {
  if (aircraft.altitudeFeet > HIGHEST_FEET) return [];
  const metres = runwayNeeded(airframe);
  const weighed = fieldsNear(aircraft, 20 + 1.5 * kmToGo(aircraft, { elevationFeet: 0 })).map((field) => ({
    field,
    weight: appealOf(field, airframe) * fitOfField(aircraft, field, metres),
  }));
  const total = weighed.reduce((sum, { weight }) => sum + weight, ELSEWHERE);
  return weighed
    .map(({ field, weight }) => ({ field, chance: weight / total }))
    .sort((a, b) => b.chance - a.chance);
}
