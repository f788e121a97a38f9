import pLimit, { type LimitFunction } from 'p-limit';
import { defineService } from '../context.ts';

const SHARE_OF_POOL = 0.4;

interface Line {
  limit: LimitFunction;
  length: number;
}

/** Runs a member's transactions a few at a time, so that nobody's slow requests can hold every connection. */
export const memberShare = defineService(({ settings }) => {
  const lines = new Map<string, Line>();
  // Most requests would otherwise make a line of their own, which is a measurable part of a feed page.
  const idle: Line[] = [];

  return async <Result>(memberId: string, work: () => Promise<Result>) => {
    const line = lines.get(memberId) ??
      idle.pop() ?? { limit: pLimit(Math.ceil(settings.DATABASE_POOL_SIZE * SHARE_OF_POOL)), length: 0 };
    lines.set(memberId, line);
    line.length++;
    try {
      return await line.limit(work);
    } finally {
      if (--line.length === 0) {
        lines.delete(memberId);
        idle.push(line);
      }
    }
  };
});
