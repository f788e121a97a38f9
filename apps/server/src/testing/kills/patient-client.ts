import { setTimeout } from 'node:timers/promises';
import { createApiClient } from '@spotter/domain/api/client';
import { ApiError } from '@spotter/domain/api/errors';
import { createMember } from '../members.ts';
import type { Deployment } from './deployment.ts';

const PAUSE_MS = 150;
const PATIENCE_MS = 240_000;

/** Repeats a whole attempt as the outbox does. A crash never explains any other answer, a 500 included. */
export async function untilAcknowledged<Result>(attempt: () => Promise<Result>) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if ((error instanceof ApiError && error.code !== 'unavailable') || Date.now() > deadline) throw error;
      await setTimeout(PAUSE_MS);
    }
  }
}

/** A new member, whose client follows the API from port to port. */
export async function newMember({ context, apiUrl }: Deployment) {
  const { id, token } = await untilAcknowledged(() => createMember(context));
  const api = createApiClient((path, init) =>
    fetch(apiUrl() + path, { ...init, headers: { ...init.headers, authorization: `Bearer ${token}` } }),
  );
  return { id, api };
}

export type Member = Awaited<ReturnType<typeof newMember>>;
