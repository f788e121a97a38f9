const cpuMicroseconds = () => process.cpuUsage().user;

/** The share of the work's CPU time that its longest stretch on the event loop took, which no other load changes. */
export async function longestStretchShare(work: () => Promise<unknown>) {
  const start = cpuMicroseconds();
  let [last, longest] = [start, 0];
  function turn() {
    const now = cpuMicroseconds();
    longest = Math.max(longest, now - last);
    last = now;
  }
  const timer = setInterval(turn, 1);
  await work().finally(() => clearInterval(timer));
  turn();
  return longest / (last - start);
}
