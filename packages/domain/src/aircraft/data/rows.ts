/** The tables are kept as text, which is smaller than objects and costs the compiler nothing. */
export const rowsOf = (table: string) =>
  table
    .trim()
    .split('\n')
    .map((line) => line.split(';'));
