import { defineService } from '../../core/context.ts';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  html: string;
}

const PATIENCE_MS = 15_000;

export async function smtpTransport(url: string) {
  const { createTransport } = await import('nodemailer');
  const address = new URL(url);
  // A password never crosses the network in the clear, unless the address says `?requireTLS=false`.
  const defaults = {
    requireTLS: address.password !== '',
    connectionTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, String(value));
  }
  return createTransport(address.href);
}

export const mailer = defineService(({ settings: { SMTP_URL, MAIL_FROM } }) => ({
  async send({ to, subject, text, html }: Letter) {
    if (!SMTP_URL) return console.error(`\nMail to ${to}: ${subject}\n${text}\n`);
    const transport = await smtpTransport(SMTP_URL);
    await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text, html });
  },
}));
