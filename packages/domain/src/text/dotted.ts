/** Joins the parts that are there into one line, as in "FRA · 25L". */
export const dotted = (...parts: (string | false | 0 | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
