import type { Point } from '@spotter/domain/api/schemas';
import { KNOTS_PER_UNIT, type OutlookPeriod } from '@spotter/domain/spots/forecast/weather';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchJson, userAgent, VendorRefusal } from '../fetch-json.ts';

const rain = z
  .object({ details: z.object({ precipitation_amount: z.number().optional() }).optional() })
  .optional();

const step = z.object({
  time: z.iso.datetime().transform(Date.parse),
  data: z.object({
    instant: z.object({
      details: z.object({
        air_temperature: z.number(),
        cloud_area_fraction: z.number(),
        wind_from_direction: z.number(),
        wind_speed: z.number(),
      }),
    }),
    next_1_hours: rain,
    next_6_hours: rain,
  }),
});
type Step = z.infer<typeof step>;

const answer = z.object({ properties: z.object({ timeseries: z.array(z.unknown()).min(2) }) });

function periodOf({ data }: Step, from: number, to: number, rainMmPerHour: number): OutlookPeriod {
  const { air_temperature, cloud_area_fraction, wind_from_direction, wind_speed } = data.instant.details;
  const knots = Math.round(wind_speed * KNOTS_PER_UNIT.MPS);
  return {
    from: new Date(from).toISOString(),
    to: new Date(to).toISOString(),
    wind: { direction: knots === 0 ? null : Math.round(wind_from_direction / 10) * 10 || 360, knots },
    cloud: cloud_area_fraction / 100,
    rainMmPerHour,
    celsius: air_temperature,
  };
}

/** Steps are an hour apart at first, then six. Each half of a long one takes after the nearer end. */
function periodsOf(steps: Step[]) {
  return steps.slice(1).flatMap((next, index) => {
    const first = steps[index] as Step;
    const hourly = first.data.next_1_hours?.details?.precipitation_amount;
    if (hourly !== undefined) return periodOf(first, first.time, next.time, hourly);
    const perHour = (first.data.next_6_hours?.details?.precipitation_amount ?? 0) / 6;
    const middle = (first.time + next.time) / 2;
    return [periodOf(first, first.time, middle, perHour), periodOf(next, middle, next.time, perHour)];
  });
}

export const metNorway = (settings: Settings) => ({
  /** `periods` is null if nothing has changed since `lastModified`. */
  async read({ lat, lng }: Point, lastModified: string | null) {
    let headers = new Headers();
    // The service refuses more than four decimals.
    const place = `lat=${lat.toFixed(3)}&lon=${lng.toFixed(3)}`;
    const forecast = await fetchJson(
      `${settings.OUTLOOK_URL}/weatherapi/locationforecast/2.0/compact?${place}`,
      answer,
      {
        headers: {
          'user-agent': userAgent(settings),
          ...(lastModified && { 'if-modified-since': lastModified }),
        },
        onHeaders: (given) => (headers = given),
      },
    ).catch((error: unknown) => {
      if (error instanceof VendorRefusal && error.status === 304) return null;
      throw error;
    });
    return {
      periods:
        forecast &&
        periodsOf(forecast.properties.timeseries.flatMap((each) => step.safeParse(each).data ?? [])),
      lastModified: headers.get('last-modified') ?? lastModified,
      expires: Date.parse(headers.get('expires') ?? '') || 0,
    };
  },
});
