import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';

export interface Step {
  name: string;
  command: string[];
  /** How many cores it keeps busy. */
  cores?: number;
  folder?: string;
}

const root = join(import.meta.dirname, '..');
const SUMMARY_LINES = 6;

async function runStep({ name, command: [program = '', ...args], folder = '.' }: Step) {
  const startedAt = performance.now();
  const env = { ...process.env, PATH: join(root, 'node_modules/.bin') + delimiter + process.env.PATH };
  const child = spawn(program, args, { cwd: join(root, folder), env, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const [code] = await once(child, 'close');

  const passed = code === 0;
  const lines = output.split('\n').filter((line) => line.trim());
  console.log(`${passed ? '✓' : '✗'} ${name} (${Math.round((performance.now() - startedAt) / 1000)} s)`);
  for (const line of passed ? lines.slice(-SUMMARY_LINES) : lines) console.log(`    ${line}`);
  return passed;
}

/** Starts the steps in order, as many at once as the cores allow, and gives the names of those that failed. */
export async function runSteps(steps: Step[]) {
  const failed: string[] = [];
  const running = new Set<Promise<void>>();
  let freeCores = availableParallelism();
  for (const step of steps) {
    const cores = step.cores ?? 1;
    while (freeCores < cores && running.size > 0) await Promise.race(running);
    freeCores -= cores;
    console.log(`… ${step.name}`);
    const run = runStep(step).then((passed) => {
      if (!passed) failed.push(step.name);
      freeCores += cores;
      running.delete(run);
    });
    running.add(run);
  }
  await Promise.all(running);
  return failed;
}
