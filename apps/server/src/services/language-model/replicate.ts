import { setTimeout as pause } from 'node:timers/promises';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchJson } from '../fetch-json.ts';

const DEADLINE_SECONDS = 20;
const WAIT_SECONDS = 18;
const POLL_MS = 400;
const MAX_TOKENS = 400;

const prediction = z.object({
  id: z.string(),
  status: z.string(),
  output: z.union([z.array(z.string()), z.string()]).nullish(),
});

/** On plain HTTP: Replicate's own client takes a partial output for final, and ignores Retry-After. */
export function replicate({
  REPLICATE_URL: url,
  REPLICATE_TOKEN: token,
  REPLICATE_MODEL: model,
  REPLICATE_LENGTH_FIELD: lengthField,
}: Settings) {
  const headers = { authorization: `Bearer ${token}` };
  return {
    async complete(
      { system, prompt }: { system: string; prompt: string },
      deadlineSeconds = DEADLINE_SECONDS,
    ) {
      const end = performance.now() + deadlineSeconds * 1000;
      const secondsLeft = () => Math.max(0, Math.floor((end - performance.now()) / 1000));
      let state = await fetchJson(`${url}/v1/models/${model}/predictions`, prediction, {
        method: 'POST',
        headers: {
          ...headers,
          'content-type': 'application/json',
          prefer: `wait=${WAIT_SECONDS}`,
          'cancel-after': `${DEADLINE_SECONDS}s`,
        },
        body: JSON.stringify({ input: { prompt, system_prompt: system, [lengthField]: MAX_TOKENS } }),
        seconds: deadlineSeconds,
      });
      while (state.status === 'starting' || state.status === 'processing') {
        await pause(POLL_MS);
        state = await fetchJson(`${url}/v1/predictions/${encodeURIComponent(state.id)}`, prediction, {
          headers,
          seconds: secondsLeft(),
        });
      }
      const answer = [state.output].flat().join('').trim();
      if (state.status !== 'succeeded' || !answer)
        throw new Error(`The prediction ended as ${state.status}, with no answer.`);
      return answer;
    },
  };
}
