import { inscriptionOf } from './spellings.ts';

/** Lines in the middle of a picture, as the reader gives them when it sees each the same in eight looks. */
export const lettering = (...lines: string[]) =>
  lines.flatMap((line) =>
    Array.from({ length: 8 }, () =>
      inscriptionOf(
        [...line].map((letter) => ({ [letter]: 1 })),
        { y: 0.5, width: 10 * line.length },
      ),
    ),
  );
