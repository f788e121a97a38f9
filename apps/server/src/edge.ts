import { API_PATH } from '@spotter/domain/api/endpoint';
import { Hono } from 'hono';
import { createContext } from './core/context.ts';
import { createApi } from './core/http/api.ts';
import { readSettings, type Environment } from './core/settings/index.ts';
import { UserError } from './core/user-error.ts';
import { routes } from './routes.ts';

/** The API as a Supabase Edge Function. Supabase sets `SUPABASE_URL` and `SUPABASE_DB_URL` by itself. */
export function createEdgeApi(environment: Environment) {
  if (!environment.GCS_BUCKET && !environment.DATA_DIR) {
    throw new UserError('GCS_BUCKET is needed: an Edge Function has no disk to keep media on.');
  }
  if (!environment.PUBLIC_URL) throw new UserError('PUBLIC_URL is needed: links lead to the web app there.');
  // Many instances run at once, behind Supabase's gateway.
  const defaults = {
    DATABASE_URL: environment.SUPABASE_DB_URL,
    DATABASE_POOL_SIZE: '3',
    TRUSTED_PROXIES: '1',
  };
  const api = createApi(createContext(readSettings({ ...defaults, ...environment })), routes, '/');
  // The gateway takes `/functions/v1` off the path. Plain Deno does not.
  return new Hono().route('/api', api).route(API_PATH, api);
}
