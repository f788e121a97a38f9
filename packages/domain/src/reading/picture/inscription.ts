import { z } from 'zod';

/** One look at one line of text in a picture. A line that was looked at several times comes several times. */
export const inscription = z.object({
  /** For each place, the characters that may stand there with their probabilities. '' is none. */
  letters: z.array(z.record(z.string(), z.number())),
  /** The registrations that it could spell, best first. Worked out by the server, as that is slow on a phone. */
  spellings: z.array(z.string()),
  /** Where it stands, from 0 at the picture's top to 1 at its bottom. */
  y: z.number(),
  /** Its length in pixels. */
  width: z.number(),
});

export type Inscription = z.infer<typeof inscription>;
export type Letter = Inscription['letters'][number];

export const likeliest = (letter: Letter) =>
  Object.entries(letter).reduce((best, each) => (each[1] > best[1] ? each : best), ['', 0])[0];

export const textOf = ({ letters }: Pick<Inscription, 'letters'>) => letters.map(likeliest).join('');
