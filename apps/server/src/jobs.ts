import { rateLimitSweep } from './core/http/rate-limit.ts';

// prettier-ignore
export const jobs = [
  rateLimitSweep,
];
