import { regionalAirports } from '../aircraft/regional-airports.ts';
import { heightAbove } from '../positions/fields.ts';
import { km, type Fix } from '../positions/report.ts';
import type { ReceptionLevel } from './receiver.ts';

const REACH = [
  { level: 'ground', km: 4, feet: 300 },
  { level: 'approach', km: 20, feet: 4000 },
  { level: 'overhead', km: 50, feet: Infinity },
] as const;
const NEAR_DEGREES = 0.5;

/** The lowest level at which each watched airport has one of these fixes near it. */
export const receptionOf = (fixes: Fix[]): { airport: string; level: ReceptionLevel }[] =>
  regionalAirports.flatMap((airport) => {
    const near = airport.watched ? fixes.filter(({ lat }) => Math.abs(lat - airport.lat) < NEAR_DEGREES) : [];
    const best = REACH.find((reach) =>
      near.some(
        (fix) =>
          km(fix, airport) <= reach.km &&
          (fix.onGround || fix.altitudeFeet !== null) &&
          heightAbove(airport, fix) <= reach.feet,
      ),
    );
    return best ? { airport: airport.code, level: best.level } : [];
  });
