import { AsyncLocalStorage } from 'node:async_hooks';
import { join } from 'node:path';
import { App, type EmailMessage } from '@supabase/lite';
import { createPostgresConnection } from '@supabase/lite/postgres';
import type { Context } from '../../core/context.ts';
import { projectRoot } from '../project.ts';
import { sealLinks } from './link-seal.ts';
import { mailer } from './mailer.ts';

const template = (subject: string) => ({
  subject,
  content_path: join(projectRoot, 'supabase/templates/link-and-code.html'),
});

// Lite hands the driver JSON as text, which the driver would encode a second time.
const jsonb = {
  to: 3802,
  from: [3802],
  serialize: (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value)),
  parse: JSON.parse,
};

export function createLite({ settings, use }: Context) {
  const connection = createPostgresConnection({
    url: settings.DATABASE_URL,
    postgresOptions: { max: 4, idle_timeout: 30, types: { jsonb, json: { ...jsonb, to: 114, from: [114] } } },
  });
  const seal = (text?: string) => sealLinks(text, settings.SIGNING_SECRET);
  const outbox = new AsyncLocalStorage<EmailMessage[]>();
  const app = new App({
    connection,
    api: { external_url: settings.PUBLIC_URL },
    auth: {
      enabled: true,
      jwt_secret: settings.JWT_SECRET,
      site_url: settings.PUBLIC_URL,
      additional_redirect_urls: ['spotter://**', ...(settings.DEMO ? ['exp://**'] : [])],
      minimum_password_length: 8,
      email: {
        // With it on, this library asks only the old address, so anyone could claim an address of another.
        double_confirm_changes: false,
        enable_confirmations: Boolean(settings.SMTP_URL),
        template: {
          confirmation: template('Bestätige deine E-Mail-Adresse · Confirm your email address'),
          magic_link: template('Dein Anmeldecode · Your sign-in code'),
          recovery: template('Passwort zurücksetzen · Reset your password'),
          email_change: template('Neue E-Mail-Adresse bestätigen · Confirm your new email address'),
        },
      },
    },
    options: {
      server: { disableStudio: true, disableFallback: true, apiKeys: false, admin: false },
      drivers: {
        email: {
          send: async (mail) => void outbox.getStore()?.push(mail),
        },
      },
    },
  });

  /** Lite sends from inside a transaction, where a mail server that hangs would hold up every sign-in. */
  async function fetch(request: Request) {
    const mails: EmailMessage[] = [];
    const response = await outbox.run(mails, () => app.fetch(request));
    for (const mail of response.ok ? mails : [])
      await use(mailer).send({ ...mail, text: seal(mail.text), html: seal(mail.html) });
    return response;
  }

  return { fetch, close: () => connection.close() };
}
