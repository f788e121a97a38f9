import { z } from 'zod';
import { instant } from '../../api/schemas.ts';
import { MINUTE_MS } from '../../time/units.ts';

/** For this long an observation says more than a forecast does. */
const OBSERVATION_LEADS = 90 * MINUTE_MS;
const OBSERVATION_EXPIRES = 180 * MINUTE_MS;
const OVERCAST = 0.9;
export const KNOTS_PER_UNIT = { KT: 1, MPS: 1.944, KMH: 0.54 };

/** `direction` is where the wind comes from, in true degrees; null if it is variable or calm. */
export const wind = z.object({ direction: z.number().nullable(), knots: z.number() });
const conditions = z.object({ wind, overcast: z.boolean() });

export const airportWeather = z.object({
  observed: conditions.extend({ at: instant }).nullable(),
  forecast: z.array(conditions.extend({ from: instant, to: instant })),
});

/** A weather model's word on some hours. `cloud` runs from 0 to 1. */
export interface OutlookPeriod {
  from: string;
  to: string;
  wind: Wind;
  cloud: number;
  rainMmPerHour: number;
  celsius: number;
}

export type Wind = z.infer<typeof wind>;
export type Conditions = z.infer<typeof conditions>;
/** The airport's own reports reach a day ahead, and a model's `outlook` more than a week. */
export type AirportWeather = z.infer<typeof airportWeather> & { outlook?: OutlookPeriod[] };

/** The wind and sky of a METAR, or null if the station measured no wind. */
export function readMetar(report: string): Conditions | null {
  // Trends and remarks name winds too, at other times and places.
  const [observation = ''] = report.split(/\s(?:TEMPO|BECMG|NOSIG|RMK)\b/);
  const [, from, speed, unit] =
    /\s(\d{3}|VRB)P?(\d{2,3})(?:GP?\d{2,3})?(KT|MPS|KMH)\b/.exec(observation) ?? [];
  if (!unit || Number(from) > 360) return null;
  const knots = Math.round(Number(speed) * KNOTS_PER_UNIT[unit as keyof typeof KNOTS_PER_UNIT]);
  return {
    wind: { direction: from === 'VRB' || knots === 0 ? null : Number(from), knots },
    overcast: /\s(OVC|VV)[\d/]{3}/.test(observation),
  };
}

export const periodAt = <Period extends { from: string; to: string }>(periods: Period[], at: Date) =>
  periods.findLast(({ from, to }) => Date.parse(from) <= at.getTime() && at.getTime() < Date.parse(to));

export function conditionsAt({ observed, forecast, outlook = [] }: AirportWeather, at: Date) {
  const age = observed ? Math.abs(at.getTime() - Date.parse(observed.at)) : Infinity;
  const period = periodAt(forecast, at);
  if (observed && age <= (period ? OBSERVATION_LEADS : OBSERVATION_EXPIRES)) {
    return { wind: observed.wind, overcast: observed.overcast, source: 'metar' as const };
  }
  if (period) return { wind: period.wind, overcast: period.overcast, source: 'taf' as const };
  const model = periodAt(outlook, at);
  return model ? { wind: model.wind, overcast: model.cloud >= OVERCAST, source: 'model' as const } : null;
}
