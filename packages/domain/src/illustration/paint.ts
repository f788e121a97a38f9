import { hashOf } from '../sightings/hash.ts';
import { AIRLINE_COLOURS } from './airline-colours.ts';

/** Each part's colour in the drawings, by which it is found and replaced. */
const PRIMER = {
  fuselage: '#FAFBFC',
  belly: '#D5DBE3',
  cheatline: '#2F7FD1',
  fin: '#14407A',
  winglet: '#16447F',
  engines: '#1B4C8C',
  windows: '#1B2634',
};

export type Paint = typeof PRIMER;

const UNKNOWN_AIRLINES = ['#0F7B7A', '#14407A', '#B5382A', '#5B3A8C', '#2E7D4F', '#C46A1B'];

function coloursOf(airlineIcao: string) {
  const known = Object.hasOwn(AIRLINE_COLOURS, airlineIcao) ? AIRLINE_COLOURS[airlineIcao] : undefined;
  const guessed = UNKNOWN_AIRLINES[hashOf(airlineIcao) % UNKNOWN_AIRLINES.length] as string;
  const [fin, accent, fuselage = PRIMER.fuselage] = known ?? [guessed, guessed];
  return { fin, accent, fuselage };
}

/** The airline's colours. A special livery wears them more boldly, in a pattern that its name picks. */
export function paintOf(airlineIcao: string | null | undefined, livery?: string | null): Paint {
  const { fin, accent, fuselage } = coloursOf(airlineIcao ?? '');
  const plain = { ...PRIMER, fuselage, fin, cheatline: accent, winglet: accent, engines: fin };
  if (!livery) return plain;
  if (/star alliance/i.test(livery))
    return { ...PRIMER, fin: '#15171A', winglet: '#15171A', cheatline: '#15171A', engines: '#E9ECF1' };
  if (/retro|heritage/i.test(livery))
    return { ...plain, fuselage: '#FBF3E0', belly: fin, engines: '#D3DAE3' };
  return hashOf(livery) % 2 === 0
    ? { ...plain, fuselage: accent, belly: fin, cheatline: '#FAFBFC' }
    : { ...plain, fuselage: fin, belly: accent, cheatline: '#FAFBFC', engines: accent, windows: '#F4E3B2' };
}

const PART_BY_PRIMER = new Map(Object.entries(PRIMER).map(([part, colour]) => [colour, part as keyof Paint]));

export const applyPaint = (drawing: string, paint: Paint) =>
  drawing.replace(/#[0-9A-F]{6}/g, (colour) => {
    const part = PART_BY_PRIMER.get(colour);
    return part ? paint[part] : colour;
  });
