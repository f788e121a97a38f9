import type { Destination } from '@spotter/domain/relays/relay';
import { z } from 'zod';
import { fetchJson, VendorRefusal } from '../fetch-json.ts';
import { jsonCall, type Messenger, type RelayMessage } from './messenger.ts';

const answer = z.object({ id: z.string().regex(/^\d+$/) });
const SUPPRESS_EMBEDS = 1 << 2;
const UNKNOWN_MESSAGE = /"code":\s*10008\b/;

const escaped = (text: string) => text.replace(/[\\*_~`|<>[\]#@]|^-/g, '\\$&');
/** Nothing can be escaped within code, so the one character that would end it is replaced. */
const asCode = (text: string) => `\`${text.replaceAll('`', "'").replace(/\s+/g, ' ')}\``;

const contentOf = ({ title, lines, note, link }: RelayMessage) => ({
  content: [`**${escaped(title)}**`, ...lines.map(escaped), note && asCode(note), link]
    .filter(Boolean)
    .join('\n'),
  allowed_mentions: { parse: [] },
  flags: SUPPRESS_EMBEDS,
});

export function discord(origin = 'https://discord.com'): Messenger {
  const urlOf = ({ target, token }: Destination) => `${origin}/api/v10/webhooks/${target}/${token}`;
  return {
    // Without `wait`, the answer has no message.
    send: async (to, message) =>
      (await fetchJson(`${urlOf(to)}?wait=true`, answer, jsonCall('POST', contentOf(message)))).id,
    async edit(to, messageId, message) {
      try {
        await fetchJson(`${urlOf(to)}/messages/${messageId}`, answer, jsonCall('PATCH', contentOf(message)));
      } catch (error) {
        if (!(error instanceof VendorRefusal && UNKNOWN_MESSAGE.test(error.reason()))) throw error;
      }
    },
  };
}
