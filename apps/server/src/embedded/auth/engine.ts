import { AsyncLocalStorage } from 'node:async_hooks';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@spotter/domain/account/credentials';
import { betterAuth } from 'better-auth';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../../core/context.ts';
import { LIMITS, MAIL_LASTS_SECONDS } from './limits.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

/** Counted from a device's last use. */
const SESSION_SECONDS = 365 * 24 * 3600;
const POOL_SIZE = 4;

const times = { createdAt: 'created_at', updatedAt: 'updated_at' };
const json = (fieldName: string) => ({ type: 'json', fieldName, required: false }) as const;
const instant = (fieldName: string) => ({ type: 'date', fieldName, required: false, input: false }) as const;

/** Better Auth on Supabase's tables. It is never mounted: the routes of `/auth/v1` call it. */
export async function startEngine({ settings, clock, log, db }: Context) {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
  });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  const issued = new AsyncLocalStorage<{ code?: string }>();

  const auth = betterAuth({
    baseURL: settings.PUBLIC_URL,
    secret: settings.SIGNING_SECRET,
    database: pool,
    // Its other messages quote addresses.
    logger: {
      level: 'error',
      log: (_, message, err) => (err instanceof Error ? log.error({ err }, message) : undefined),
    },
    telemetry: { enabled: false },
    advanced: {
      // The columns for social sign-in, which the check would miss, are left out.
      database: { generateId: 'uuid', validateSchema: false },
      ipAddress: { disableIpTracking: true },
    },
    user: {
      modelName: 'auth.users',
      fields: { ...times, emailVerified: 'email_verified' },
      additionalFields: {
        userMetadata: json('raw_user_meta_data'),
        appMetadata: json('raw_app_meta_data'),
        confirmedAt: instant('email_confirmed_at'),
        lastSignInAt: instant('last_sign_in_at'),
      },
    },
    session: {
      modelName: 'auth.sessions',
      fields: {
        ...times,
        userId: 'user_id',
        expiresAt: 'not_after',
        userAgent: 'user_agent',
        ipAddress: 'network',
      },
      expiresIn: SESSION_SECONDS,
      updateAge: 0,
    },
    account: {
      modelName: 'auth.accounts',
      fields: { ...times, userId: 'user_id', accountId: 'account_id', providerId: 'provider_id' },
    },
    verification: { modelName: 'auth.verifications', fields: { ...times, expiresAt: 'expires_at' } },
    emailAndPassword: {
      enabled: true,
      requireEmailVerification: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      password: { hash: (password) => hashPassword(password), verify: verifyPassword },
    },
    databaseHooks: {
      session: {
        create: {
          before: async (session, call) => ({
            data: {
              ...session,
              ipAddress: session.ipAddress || call?.headers?.get('x-network'),
              createdAt: clock.now(),
              updatedAt: clock.now(),
            },
          }),
          after: async ({ userId }) =>
            void (await sql`update auth.users set last_sign_in_at = now() where id = ${userId}`.execute(db)),
        },
      },
    },
    plugins: [
      bearer(),
      emailOTP({
        expiresIn: MAIL_LASTS_SECONDS,
        allowedAttempts: LIMITS.code.everywhere.count,
        // A stranger who asks for another mail must not void the code that the member is typing.
        resendStrategy: 'reuse',
        storeOTP: 'encrypted',
        changeEmail: { enabled: true },
        // The library hides a failure to send, so the routes take the code and send it themselves.
        sendVerificationOTP: async ({ otp }) => void Object.assign(issued.getStore() ?? {}, { code: otp }),
      }),
    ],
  });

  return {
    api: auth.api,
    store: (await auth.$context).internalAdapter,
    /** The code that a call has issued, if it has. */
    async codeFrom(call: () => Promise<unknown>) {
      const caught: { code?: string } = {};
      await issued.run(caught, call);
      return caught.code;
    },
    close: () => pool.end(),
  };
}

export type Engine = Awaited<ReturnType<typeof startEngine>>;
export type SignedIn = NonNullable<Awaited<ReturnType<Engine['api']['getSession']>>>;
export type User = SignedIn['user'];
