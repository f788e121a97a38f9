import pLimit, { type LimitFunction } from 'p-limit';
import { defineService } from '../context.ts';

const SHARE_OF_POOL = 0.4;

/** Runs a member's transactions a few at a time, so that nobody's slow requests can hold every connection. */
export const memberShare = defineService(({ settings }) => {
  const lines = new Map<string, { limit: LimitFunction; length: number }>();

  return async <Result>(memberId: string, work: () => Promise<Result>) => {
    const line = lines.get(memberId) ?? {
      limit: pLimit(Math.ceil(settings.DATABASE_POOL_SIZE * SHARE_OF_POOL)),
      length: 0,
    };
    lines.set(memberId, line);
    line.length++;
    try {
      return await line.limit(work);
    } finally {
      if (--line.length === 0) lines.delete(memberId);
    }
  };
});
