import type { MiddlewareHandler } from 'hono';
import type { Context } from '../../core/context.ts';
import { clientAddress } from '../../core/http/client-address.ts';
import { spend } from '../../core/http/rate-limit.ts';

const LIMIT = { count: 60, seconds: 60 };

/** For answers that cost far more than a page. */
export const rationed =
  ({ db, settings }: Context, bucket: string): MiddlewareHandler =>
  async (http, next) => {
    await spend(db, bucket, clientAddress(http, settings.TRUSTED_PROXIES), LIMIT);
    await next();
  };
