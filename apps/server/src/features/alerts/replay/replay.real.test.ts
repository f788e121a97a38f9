import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test(
  'the command passes every recorded scenario, three weeks at Zurich among them',
  { timeout: 900_000 },
  async () => {
    const { stdout } = await promisify(execFile)('node', ['../shared/scenarios/check.mjs']).catch(
      (failure) => failure,
    );
    expect(stdout).toMatch(/ok {3}zurich-three-weeks[^]*passed, 0 failed/);
  },
);
