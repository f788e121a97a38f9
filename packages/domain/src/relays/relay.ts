import { z } from 'zod';
import { language } from '../account/member.ts';
import { airportCode, id, instant } from '../api/schemas.ts';

const DISCORD_WEBHOOK =
  /^https:\/\/(?:(?:canary|ptb)\.)?discord(?:app)?\.com\/api(?:\/v\d+)?\/webhooks\/(\d{1,20})\/([\w-]{20,200})\/?$/;
const TELEGRAM_TOKEN = /^\d{1,20}:[\w-]{20,100}$/;
const TELEGRAM_CHAT = /^(?:(-?\d{1,20})|(?:@|(?:https:\/\/)?t\.me\/)?([A-Za-z]\w{3,31}))$/;

const vendor = z.enum(['telegram', 'discord']);
/** Only the chosen vendor's fields are held to their pattern. */
const textLike = ({ source: pattern }: RegExp, example: string) =>
  z
    .string()
    .trim()
    .max(300)
    .meta({ pattern, examples: [example] })
    .default('');

const relayFields = z.object({
  airport: airportCode,
  language: language.default('de'),
  vendor,
  /** For Discord: the webhook's URL, as it is copied there. */
  webhook: textLike(DISCORD_WEBHOOK, 'https://discord.com/api/webhooks/1/the-token-of-the-webhook'),
  /** For Telegram: the token of a bot that may post in the channel. */
  botToken: textLike(TELEGRAM_TOKEN, '1:the-token-from-BotFather'),
  /** For Telegram: `@name`, a `t.me` link, or the number of a private channel. */
  chat: textLike(TELEGRAM_CHAT, '@channel'),
});

type Fields = z.infer<typeof relayFields>;

const problemIn = (field: keyof Fields, code: string) => ({ path: [field], params: { code } });

export const relayInput = relayFields
  .refine(
    (relay) => relay.vendor !== 'discord' || DISCORD_WEBHOOK.test(relay.webhook),
    problemIn('webhook', 'not_a_webhook'),
  )
  .refine(
    (relay) => relay.vendor !== 'telegram' || TELEGRAM_TOKEN.test(relay.botToken),
    problemIn('botToken', 'not_a_bot_token'),
  )
  .refine(
    (relay) => relay.vendor !== 'telegram' || TELEGRAM_CHAT.test(relay.chat),
    problemIn('chat', 'not_a_chat'),
  );

export interface Destination {
  target: string;
  token: string;
}

/** All that is kept of a checked input. No host is among it. */
export function destinationOf({ vendor, webhook, botToken, chat }: Fields): Destination {
  if (vendor === 'discord') {
    const [, target = '', token = ''] = DISCORD_WEBHOOK.exec(webhook) ?? [];
    return { target, token };
  }
  const [, number, name] = TELEGRAM_CHAT.exec(chat) ?? [];
  return { target: number ?? `@${name?.toLowerCase()}`, token: botToken };
}

export const relay = z.object({
  id,
  airport: airportCode,
  language,
  vendor,
  /** The chat, or the webhook's id. */
  target: z.string(),
  sentAt: instant.nullable(),
  /** Why the last message failed. */
  problem: z.enum(['refused', 'unreachable']).nullable(),
});

export type Relay = z.infer<typeof relay>;
