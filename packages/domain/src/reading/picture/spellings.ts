import { parseRegistration } from '../../aircraft/registration.ts';
import type { Inscription, Letter } from './inscription.ts';
import { CHARACTER_GAIN, lineOf, type Line } from './letters.ts';
import { logPriorOf } from './registers.ts';

const BEAM = 120;
const SHORTEST = 4;
const LONGEST = 7;
const LEAST_FIT = Math.log(0.01);
const KEPT = 12;

/** The registrations that a line could spell, best first: a beam search over its likely characters. */
function spellingsOf({ places, before, after }: Line) {
  const found = new Map<string, number>();
  let beam = new Map<string, number>();
  const keep = (into: Map<string, number>, key: string, odds: number) =>
    odds > (into.get(key) ?? -Infinity) && into.set(key, odds);

  places.forEach(({ characters, dash, nothing }, at) => {
    const fitting = Object.entries(characters).filter(([, fit]) => fit > LEAST_FIT);
    const next = new Map<string, number>();
    for (const [key, odds] of beam.set('', before[at] ?? 0)) {
      keep(next, key, odds + Math.max(dash, nothing));
      if (key.length < LONGEST)
        for (const [character, fit] of fitting) keep(next, key + character, odds + fit);
    }
    beam = new Map([...next].sort((a, b) => b[1] - a[1]).slice(0, BEAM));
    for (const [key, odds] of beam) {
      if (key.length >= SHORTEST)
        keep(found, key, odds + (after[at + 1] ?? 0) + logPriorOf(key) + key.length * CHARACTER_GAIN);
    }
  });
  return [...found]
    .sort((a, b) => b[1] - a[1])
    .slice(0, KEPT)
    .flatMap(([key]) => parseRegistration(key) ?? []);
}

export const inscriptionOf = (letters: Letter[], where: Pick<Inscription, 'y' | 'width'>): Inscription => ({
  letters,
  spellings: spellingsOf(lineOf(letters)),
  ...where,
});
