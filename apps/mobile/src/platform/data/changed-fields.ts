import { replaceEqualDeep } from '@tanstack/react-query';

/** The fields of `values` whose input differs from what the form began with. The input is the values unless given. */
export function changedFields<Values extends object>(start: object, values: Values, input: object = values) {
  const [before, after] = [start, input] as [Record<string, unknown>, Record<string, unknown>];
  const changed = Object.entries(values).filter(
    ([name]) => replaceEqualDeep(before[name], after[name]) !== before[name],
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
