/** What is wrong with one row. The app translates `cause`; `describeProblem` says it in English. */
export interface RowProblem<Cause extends string = string> {
  sheet: string | null;
  line: number;
  cause: Cause;
  value: string;
  /** Whether the row was left out. Otherwise it was read as far as possible. */
  skipped: boolean;
}

const MAX_QUOTED = 60;

export const problemAt = <Cause extends string>(
  { sheet, line }: { sheet: string | null; line: number },
  cause: Cause,
  value: string,
  skipped: boolean,
): RowProblem<Cause> => ({
  sheet,
  line,
  cause,
  value: value.slice(0, MAX_QUOTED).replace(/\p{Cc}/gu, ' '),
  skipped,
});

/** Each wording may hold `{{value}}`. */
export function describeProblem<Cause extends string>(
  problem: RowProblem<Cause>,
  wordings: Record<Cause, string>,
) {
  const { sheet, line, cause, value, skipped } = problem;
  const place = sheet ? `Sheet ${JSON.stringify(sheet)}, row ${line}` : `Row ${line}`;
  return `${place}${skipped ? ' skipped' : ''}: ${wordings[cause].replace('{{value}}', () => value)}`;
}
