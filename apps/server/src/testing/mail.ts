import type { Letter } from '../embedded/auth/mailer.ts';

export const readMail = ({ to, subject, text }: Letter) => ({
  to,
  subject,
  text,
  code: /\b\d{6}\b/.exec(text)?.[0] ?? '',
  link: /https?:\S+/.exec(text)?.[0] ?? '',
});

export type Mail = ReturnType<typeof readMail>;
