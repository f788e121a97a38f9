/** One burst's odds of showing each of the movements from index `from` on, against showing none of them. */
export interface Candidates {
  from: number;
  odds: number[];
}

/** The weight of all ways to pair the bursts so far with movements before an index, for each index from `from` on. */
interface Reach {
  from: number;
  weights: number[];
}

const before = ({ from, weights }: Reach, index: number) =>
  weights[Math.min(weights.length - 1, Math.max(0, index - from))] ?? 0;

/**
 * Sums over every way to pair bursts with movements in order, each at most once. Both ends of the candidates must
 * move on from burst to burst, or stay. `reaches` has what lies ahead of each burst's own pairing.
 */
export function sumPairings(bursts: Candidates[]) {
  let reach: Reach = { from: 0, weights: [1] };
  let logOdds = 0;
  const reaches = bursts.map(({ from, odds }) => {
    const earlier = reach;
    let paired = 0;
    const weights = [before(earlier, from)];
    odds.forEach((each, step) => {
      paired += each * before(earlier, from + step);
      weights.push(paired + before(earlier, from + step + 1));
    });
    // Scaled down at each burst, since hundreds of factors would overflow.
    const total = weights.at(-1) ?? 1;
    logOdds += Math.log(total);
    reach = { from, weights: weights.map((weight) => weight / total) };
    return earlier;
  });
  return { logOdds, reaches };
}

/** Each burst's odds once all the others have had their say. They compare only within one burst. */
export function weighPairings(bursts: Candidates[]): Candidates[] {
  const mirrored = bursts.map(({ from, odds }) => ({ from: -from - odds.length, odds: [...odds].reverse() }));
  const earlier = sumPairings(bursts).reaches;
  const later = sumPairings(mirrored.reverse()).reaches.reverse();
  return bursts.map(({ from, odds }, index) => {
    const [left, right] = [earlier[index], later[index]] as [Reach, Reach];
    const weigh = (each: number, step: number) =>
      each * before(left, from + step) * before(right, -from - step - 1);
    return { from, odds: odds.map(weigh) };
  });
}
