import { setTimeout } from 'node:timers/promises';
import * as fc from 'fast-check';
import { test, vi } from 'vitest';
import { startDeployment, VICTIMS } from '../testing/kills/deployment.ts';
import { untilAcknowledged } from '../testing/kills/patient-client.ts';
import { WORKLOADS } from '../testing/kills/workloads.ts';

const KILLS = Number(process.env.KILLS ?? 6);
const SEED = Number(process.env.KILL_SEED ?? 1);
/** The worker is down much of the time, so its backlog of files grows with the length of the run. */
const SETTLING_MS = 300_000 + KILLS * 3000;
/** Between two steps, so that a slow machine's worker keeps up. */
const PAUSE_MS = { photos: 500, clips: 3000, imports: 100, chat: 20, scans: 700, purges: 1500 };

/** Each round kills all three, in any order and after any pause. */
const round = fc.shuffledSubarray([...VICTIMS], { minLength: VICTIMS.length });
const victims = (await fc.sample(round, { seed: SEED, numRuns: KILLS })).flat().slice(0, KILLS);
const pauses = await fc.sample(fc.noBias(fc.integer({ min: 100, max: 1500 })), {
  seed: SEED,
  numRuns: KILLS,
});

test(
  `after ${KILLS} kills, nothing acknowledged is lost or doubled, and all work ends by itself`,
  { timeout: 2 * SETTLING_MS + KILLS * 60_000 },
  async ({ annotate }) => {
    await using deployment = await startDeployment();
    const workloads = await Promise.all(
      Object.entries(WORKLOADS).map(async ([name, start]) => ({ name, ...(await start(deployment)) })),
    );

    let killing = true;
    async function killInTurn() {
      for (const [index, victim] of victims.entries()) {
        await setTimeout(pauses[index]);
        if (killing) await deployment.kill(victim);
      }
    }
    async function work({ name, step }) {
      let turn = 0;
      do {
        await step(turn++);
        // The rate limits have tests of their own.
        await untilAcknowledged(() => deployment.context.db.deleteFrom('private.rateCounters').execute());
        await setTimeout(PAUSE_MS[name]);
      } while (killing);
      await annotate(`${name}: ${turn} steps acknowledged`);
    }
    const strands = [killInTurn(), ...workloads.map(work)];
    await Promise.allSettled(strands.map((strand) => strand.finally(() => (killing = false))));
    await Promise.all(strands);

    await annotate(`Waiting after the last kill: ${await untilAcknowledged(deployment.backlog)}`);
    const calmSince = Date.now();

    // All in one pass, so that a late repeat of one kind of work is seen while another is awaited.
    const checkAll = () => Promise.all(workloads.map(({ check }) => check()));
    await vi.waitFor(checkAll, { timeout: SETTLING_MS, interval: 2000 });
    await annotate(`All was done ${Math.round((Date.now() - calmSince) / 1000)} s later`);
  },
);
