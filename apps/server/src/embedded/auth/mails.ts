import { html } from 'hono/html';
import type { Call } from './call.ts';
import { mailer } from './mailer.ts';

interface Wording {
  subject: string;
  de: string;
  en: string;
}

const LINK_OR_CODE = {
  de: 'Öffne diesen Link oder gib den Code in der App ein. Beide gelten eine Stunde.',
  en: 'Open this link, or enter the code in the app. Both last for an hour.',
};
const NOT_YOU = {
  de: 'Du hast das nicht angefordert? Dann kannst du diese E-Mail löschen.',
  en: 'If you did not ask for this, you can delete this email.',
};

export const WORDING = {
  signup: { subject: 'Bestätige deine E-Mail-Adresse · Confirm your email address', ...LINK_OR_CODE },
  magiclink: { subject: 'Dein Anmeldecode · Your sign-in code', ...LINK_OR_CODE },
  recovery: { subject: 'Passwort zurücksetzen · Reset your password', ...LINK_OR_CODE },
  email_change: {
    subject: 'Neue E-Mail-Adresse bestätigen · Confirm your new email address',
    ...LINK_OR_CODE,
  },
  alreadyMember: {
    subject: 'Du hast schon ein Konto · You already have an account',
    de: 'Mit dieser Adresse bist du schon registriert. Link und Code melden dich an und gelten eine Stunde.',
    en: 'You have already registered with this address. The link and the code sign you in, and last for an hour.',
  },
  proof: {
    subject: 'Bestätige, dass du es bist · Confirm that it is you',
    de: 'Gib diesen Code in der App ein, um dein Passwort oder deine Adresse zu ändern. Er gilt eine Stunde.',
    en: 'Enter this code in the app to change your password or your address. It lasts for an hour.',
  },
  passwordChanged: {
    subject: 'Dein Passwort wurde geändert · Your password was changed',
    de: 'Dein Passwort wurde geändert, und deine anderen Geräte sind abgemeldet. Warst du das nicht, wähle in der App sofort „Passwort vergessen?“.',
    en: 'Your password was changed, and your other devices are signed out. If that was not you, choose “Forgot your password?” in the app at once.',
  },
} satisfies Record<string, Wording>;

export const addressChanged = (email: string): Wording => ({
  subject: 'Deine E-Mail-Adresse wurde geändert · Your email address was changed',
  de: `Dein Konto gehört jetzt zur Adresse ${email}. Warst du das nicht, schreib sofort an die Adresse im Impressum.`,
  en: `Your account now has the address ${email}. If that was not you, write to the address in the legal notice at once.`,
});

const paragraphs = ({ de, en }: Omit<Wording, 'subject'>) =>
  html`<p lang="de">${de}</p>
    <p lang="en" style="color: #475566">${en}</p>`;

export async function sendMail(
  { use }: Call,
  to: string,
  wording: Wording,
  { link, code }: { link?: string; code?: string } = {},
) {
  const lines = [
    wording.de,
    wording.en,
    code && `Code: ${code}`,
    link,
    code && `${NOT_YOU.de}\n${NOT_YOU.en}`,
  ];
  const page = html`<div style="max-width: 480px; font: 16px/1.5 system-ui, sans-serif; color: #0e1722">
    ${paragraphs(wording)}
    ${link && html`<p><a href="${link}" style="font-weight: 600; color: #0a58b5">Weiter · Continue</a></p>`}
    ${code && html`<p style="font: 600 32px monospace; letter-spacing: 4px">${code}</p>`}
    ${code && paragraphs(NOT_YOU)}
  </div>`;
  const text = lines.filter(Boolean).join('\n\n');
  await use(mailer).send({ to, subject: wording.subject, text, html: String(await page) });
}

/** For what has happened already, and stays so if the mail cannot be sent. */
export const sendNotice = (call: Call, to: string, wording: Wording) =>
  sendMail(call, to, wording).catch((err: unknown) =>
    call.log.error({ err }, 'A security notice was not sent'),
  );
