import type { Destination } from '@spotter/domain/relays/relay';
import { z } from 'zod';
import { fetchJson, VendorRefusal } from '../fetch-json.ts';
import { jsonCall, type Messenger, type RelayMessage } from './messenger.ts';

const answer = z.object({ result: z.object({ message_id: z.number() }) });
const NOTHING_TO_EDIT = /message is not modified|message to edit not found/;

/** Entities in place of a parse mode, so nothing needs escaping. They count UTF-16 units, as JavaScript does. */
function contentOf({ title, lines, note, link }: RelayMessage) {
  const facts = [title, ...lines].join('\n');
  const entities = [{ type: 'bold', offset: 0, length: title.length }];
  // Telegram finds links, mentions and commands in any text but code.
  if (note) entities.push({ type: 'code', offset: facts.length + 1, length: note.length });
  return {
    text: [facts, note, link].filter(Boolean).join('\n'),
    entities,
    link_preview_options: { is_disabled: true },
  };
}

export function telegram(origin = 'https://api.telegram.org'): Messenger {
  const call = ({ token, target }: Destination, method: string, fields: object) =>
    fetchJson(`${origin}/bot${token}/${method}`, answer, jsonCall('POST', { chat_id: target, ...fields }));
  return {
    send: async (to, message) =>
      String((await call(to, 'sendMessage', contentOf(message))).result.message_id),
    async edit(to, messageId, message) {
      try {
        await call(to, 'editMessageText', { message_id: Number(messageId), ...contentOf(message) });
      } catch (error) {
        if (!(error instanceof VendorRefusal && NOTHING_TO_EDIT.test(error.reason()))) throw error;
      }
    },
  };
}
