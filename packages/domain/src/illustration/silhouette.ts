import type { Silhouette } from './drawings.ts';

const TYPES: [Silhouette, RegExp][] = [
  ['jumbo', /^(A38.|B74.|BLCF|A124|A225|C5M?|A34.|IL76|IL96|C17)$/],
  ['widebody', /^(A30.|A310|A33.|A35.|A3ST|B76.|B77.|B78.|MD11|DC10)$/],
  [
    'turboprop',
    /^(AT[47].|ATP|DH[8C].|D[23]28|SF34|SB20|F50|JS[34].|L410|C130|C30J|C160|A400|PC12|BE20|B190|B350)$/,
  ],
];

/** The drawing that comes closest to an ICAO type. */
export function silhouetteOf(typeIcao: string | null | undefined): Silhouette {
  return TYPES.find(([, types]) => types.test(typeIcao ?? ''))?.[0] ?? 'narrowbody';
}
