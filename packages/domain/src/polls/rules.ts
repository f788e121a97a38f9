export const MIN_OPTIONS = 2;
export const MAX_OPTIONS = 6;
export const MAX_POLL_DAYS = 90;

/** Whole percentages by largest remainder. They add up to 100 unless that would split a tie. */
export function percentages(counts: number[]) {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return counts;
  const remainderOf = (count: number) => (count * 100) % total;
  const floors = counts.map((count) => Math.floor((count * 100) / total));
  const missing = 100 - floors.reduce((sum, share) => sum + share, 0);
  return counts.map((count, index) => {
    const atLeastAsClose = counts.filter((other) => remainderOf(other) >= remainderOf(count)).length;
    return (floors[index] ?? 0) + Number(atLeastAsClose <= missing);
  });
}
