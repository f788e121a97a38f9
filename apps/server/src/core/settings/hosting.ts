import { z } from 'zod';

export const hostingSettings = {
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe(
      'Sends sign-in mail, such as `smtps://user:password@mail.example.org`. Without it, mail is printed.',
    ),
  MAIL_FROM: z.string().optional().describe('The sender, such as `Spotter <hello@example.org>`.'),
  METRICS_TOKEN: z
    .string()
    .min(16)
    .optional()
    .describe('The bearer token for `/metrics`. Without it, only a server on loopback has metrics.'),
};
