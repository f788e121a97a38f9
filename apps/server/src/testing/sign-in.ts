import { createClient } from '@supabase/supabase-js';
import { inject } from 'vitest';
import { movableClock } from '../core/clock.ts';
import { createContext, provide } from '../core/context.ts';
import type { Environment } from '../core/settings/index.ts';
import { createAccount } from '../embedded/auth/accounts.ts';
import { mailer } from '../embedded/auth/mailer.ts';
import { previewSettings } from '../embedded/community.ts';
import { openPort } from '../embedded/port.ts';
import { serveOn } from '../embedded/server.ts';
import { copyDatabase } from './database-copy.ts';
import { readMail, type Mail } from './mail.ts';

export const PASSWORD = 'correct horse';

/** The whole embedded server as it runs behind a proxy, with a mail server that can be taken down. */
export async function startSignInServer(template = inject('templateUrl'), given: Environment = {}) {
  const database = await copyDatabase(template);
  const port = await openPort('127.0.0.1', 0);
  const clock = movableClock(new Date(), { running: true });
  const post = { mails: [] as Mail[], isDown: false };
  const settings = previewSettings({
    PORT: String(port.number),
    DATABASE_URL: database.url,
    SMTP_URL: 'smtp://127.0.0.1',
    TRUSTED_PROXIES: '1',
    METRICS_TOKEN: 'a-token-for-test-metrics',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...given,
  });
  const postman = provide(mailer, {
    async send(mail) {
      if (post.isDown) throw new Error('The mail server is down.');
      post.mails.push(readMail(mail));
    },
  });
  const context = createContext(settings, { clock, services: [postman] });
  const server = await serveOn(port, context);
  const url = settings.PUBLIC_URL;
  let [devices, accounts] = [0, 0];

  /** supabase-js on a device, by default in a network of its own. */
  const device = ({
    address = `10.0.${++devices >> 8}.${devices & 255}`,
    userAgent = 'okhttp/4.12.0',
  } = {}) =>
    createClient(url, 'key', {
      auth: { persistSession: false, autoRefreshToken: false },
      global: { headers: { 'x-forwarded-for': address, 'user-agent': userAgent } },
    }).auth;

  const newAddress = () => `member${++accounts}@club.example`;

  return {
    url,
    context,
    clock,
    post,
    device,
    newAddress,
    mailsTo: (email: string) => post.mails.filter(({ to }) => to === email),
    async account() {
      const email = newAddress();
      await createAccount(context.db, { email, password: PASSWORD, cost: 4, acceptedTerms: true });
      return email;
    },
    async signIn(email: string, from?: Parameters<typeof device>[0]) {
      const auth = device(from);
      const { data, error } = await auth.signInWithPassword({ email, password: PASSWORD });
      if (error) throw error;
      const { access_token: token, user } = data.session;
      const call = (path: string, method = 'GET', body?: object) =>
        fetch(`${url}/functions/v1/api${path}`, {
          method,
          headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
          body: JSON.stringify(body),
        });
      return { auth, token, id: user.id, call };
    },
    /** Where a link in a mail leads. */
    async follow(link: string) {
      const target = new URL((await fetch(link, { redirect: 'manual' })).headers.get('location') ?? '');
      return { target, ...Object.fromEntries(new URLSearchParams(target.hash.slice(1))) };
    },
    async stop() {
      await server.stop(0);
      await context.db.destroy();
      await database.drop();
    },
  };
}
