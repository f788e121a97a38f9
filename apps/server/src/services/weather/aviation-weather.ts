import { readMetar, type AirportWeather, type Conditions } from '@spotter/domain/spots/forecast/weather';
import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';

const metar = z.object({ icaoId: z.string(), obsTime: z.number(), rawOb: z.string() });

const tafPeriod = z.object({
  timeFrom: z.number(),
  timeTo: z.number(),
  timeBec: z.number().nullish(),
  fcstChange: z.string().nullish(),
  wdir: z.union([z.number(), z.string()]).nullish(),
  wspd: z.number().nullish(),
  clouds: z.array(z.object({ cover: z.string() })).nullish(),
});
const taf = z.object({
  icaoId: z.string(),
  validTimeFrom: z.number(),
  validTimeTo: z.number(),
  fcsts: z.array(tafPeriod),
});

const instantOf = (epochSeconds: number) => new Date(epochSeconds * 1000).toISOString();

/** The lasting changes. Each holds until a later one, and keeps whatever it does not name. */
function prevailing({ fcsts, validTimeTo }: z.infer<typeof taf>): AirportWeather['forecast'] {
  let last: Conditions | undefined;
  return fcsts
    .filter(({ fcstChange }) => fcstChange !== 'TEMPO' && fcstChange !== 'PROB')
    .flatMap(({ timeFrom, timeBec, wdir, wspd, clouds }) => {
      const wind =
        typeof wspd === 'number'
          ? { direction: typeof wdir === 'number' && wspd > 0 ? wdir : null, knots: wspd }
          : last?.wind;
      if (!wind) return [];
      const overcast = clouds?.length
        ? clouds.some(({ cover }) => cover.startsWith('OV'))
        : (last?.overcast ?? false);
      last = { wind, overcast };
      // A gradual change is taken to happen halfway through.
      return { ...last, from: instantOf((timeFrom + (timeBec ?? timeFrom)) / 2), to: instantOf(validTimeTo) };
    });
}

export function aviationWeather(baseUrl: string) {
  /** One odd station must not cost the others their weather. */
  async function reports<Row>(product: string, stations: string[], row: z.ZodType<Row>) {
    const url = `${baseUrl}/api/data/${product}?${new URLSearchParams({ ids: stations.join(), format: 'json' })}`;
    const rows = await fetchJson(url, z.array(z.unknown()).default([]));
    return rows.flatMap((candidate) => row.safeParse(candidate).data ?? []);
  }

  return {
    /** By ICAO code. Reports that did not come are left out. */
    async read(stations: string[]) {
      const weather = new Map<string, Partial<AirportWeather>>();
      for (const report of (await reports('taf', stations, taf)).sort(
        (a, b) => a.validTimeFrom - b.validTimeFrom,
      )) {
        weather.set(report.icaoId, { forecast: prevailing(report) });
      }
      for (const { icaoId, obsTime, rawOb } of (await reports('metar', stations, metar)).sort(
        (a, b) => a.obsTime - b.obsTime,
      )) {
        const conditions = readMetar(rawOb);
        if (!conditions) continue;
        weather.set(icaoId, {
          ...weather.get(icaoId),
          observed: { ...conditions, at: instantOf(obsTime) },
        });
      }
      return weather;
    },
  };
}
