import { Hono } from 'hono';
import { z } from 'zod';
import { provide } from '../core/context.ts';
import { discord } from '../services/relays/discord.ts';
import { messengers } from '../services/relays/index.ts';
import { telegram } from '../services/relays/telegram.ts';
import { serveOnLoopback } from './loopback.ts';

export const BOT_TOKEN = `123456:${'t'.repeat(35)}`;
export const WEBHOOK_PATH = `/webhooks/4711/${'w'.repeat(68)}`;

const telegramCall = z.strictObject({
  chat_id: z.string(),
  message_id: z.number().optional(),
  text: z.string().min(1).max(4096),
  entities: z.array(
    z.object({ type: z.enum(['bold', 'code']), offset: z.int().min(0), length: z.int().min(1) }),
  ),
  link_preview_options: z.object({ is_disabled: z.boolean() }),
});

const discordCall = z.strictObject({
  content: z.string().min(1).max(2000),
  allowed_mentions: z.object({ parse: z.array(z.enum(['roles', 'users', 'everyone'])) }),
  flags: z.literal(4),
});

const telegramError = (status: number, description: string) =>
  Response.json({ ok: false, error_code: status, description }, { status });

/** Telegram's Bot API with the channel `@fraspotter`, and one Discord webhook, as their documentation describes them. */
export async function startMessengers() {
  /** The messages as they read now, oldest first. A message's id is its place, from 1. */
  const messages: { text: string; call: unknown }[] = [];
  const faults: Response[] = [];
  const app = new Hono().use(async (_, next) => faults.shift() ?? next());

  app.post('/:bot/:method{sendMessage|editMessageText}', async (c) => {
    if (c.req.param('bot') !== `bot${BOT_TOKEN}`) return telegramError(401, 'Unauthorized');
    const call = telegramCall.parse(await c.req.json());
    if (call.chat_id !== '@fraspotter') return telegramError(400, 'Bad Request: chat not found');
    const isEdit = c.req.param('method') === 'editMessageText';
    const id = isEdit ? Number(call.message_id) : messages.length + 1;
    if (isEdit && !messages[id - 1]) return telegramError(400, 'Bad Request: message to edit not found');
    messages[id - 1] = { text: call.text, call };
    return c.json({ ok: true, result: { message_id: id } });
  });
  app.post(`/api/v10${WEBHOOK_PATH}`, async (c) => {
    const call = discordCall.parse(await c.req.json());
    const id = messages.push({ text: call.content, call });
    return c.req.query('wait') === 'true' ? c.json({ id: String(id) }) : c.body(null, 204);
  });
  app.patch(`/api/v10${WEBHOOK_PATH}/messages/:id`, async (c) => {
    const id = c.req.param('id');
    if (!messages[Number(id) - 1]) return c.json({ message: 'Unknown Message', code: 10008 }, 404);
    const call = discordCall.parse(await c.req.json());
    messages[Number(id) - 1] = { text: call.content, call };
    return c.json({ id });
  });
  app.notFound((c) => c.json({ message: 'Unknown Webhook', code: 10015 }, 404));

  const { url, stop } = await serveOnLoopback(app.fetch);
  return {
    url,
    stop,
    messages,
    /** Answers the next call so. */
    failOnce: (answer: Response) => void faults.push(answer),
    service: provide(messengers, { telegram: telegram(url), discord: discord(url) }),
  };
}
