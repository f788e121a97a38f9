import { z } from 'zod';
import type { Context } from '../../core/context.ts';
import type { Engine } from './engine.ts';

const text = z.string().max(1000);

export const callInput = z
  .object({
    email: z.string().trim().toLowerCase().pipe(z.email().max(255)),
    password: text,
    current_password: text,
    nonce: text,
    token: text,
    token_hash: text,
    refresh_token: text,
    type: text,
    create_user: z.boolean(),
    data: z.record(z.string(), z.json()).nullable(),
    grant_type: text,
    scope: text,
    redirect_to: text,
  })
  .partial();

/** One request to `/auth/v1`. */
export interface Call extends Context {
  engine: Engine;
  /** The query and the body. */
  input: z.infer<typeof callInput>;
  accessToken: string;
  userAgent: string;
  /** Stands for the caller's network, without naming it. */
  network: string;
}

/** An error in Supabase Auth's terms. */
export class Refusal extends Error {
  readonly status: 400 | 401 | 403 | 404 | 413 | 422 | 429 | 503;
  readonly code: string;

  constructor(status: Refusal['status'], code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function needed<Name extends keyof Call['input']>({ input }: Call, name: Name) {
  const value = input[name];
  if (!value) throw new Refusal(400, 'validation_failed', `The request needs "${name}".`);
  return value;
}

/** What Better Auth reads from a request: the device, and the session to act in. */
export const headersOf = ({ userAgent, network }: Call, sessionToken?: string) =>
  new Headers({
    'user-agent': userAgent,
    'x-network': network,
    ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
  });

/** Better Auth's code for a refusal. Anything else is a fault, and is thrown on. */
export function refusalCode(error: unknown) {
  const { statusCode = 500, body } = error as { statusCode?: number; body?: { code?: string } };
  if (statusCode >= 500) throw error;
  return body?.code;
}

export const unlessRefused = <Result>(attempt: Promise<Result>) =>
  attempt.catch((error: unknown) => void refusalCode(error));
