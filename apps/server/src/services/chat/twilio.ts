import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../core/clock.ts';
import { readText } from '../fetch-json.ts';

interface Account {
  accountSid: string;
  serviceSid: string;
  keySid: string;
  keySecret: string;
  region: 'us1' | 'ie1';
  url?: string;
}

const HOSTS = { us1: 'https://conversations.twilio.com', ie1: 'https://conversations.dublin.ie1.twilio.com' };
const [NOT_FOUND, CONVERSATION_EXISTS, PARTICIPANT_EXISTS] = [20404, 50353, 50433];
const TOKEN_SECONDS = 3600;
const TIMEOUT_MS = 15_000;

const anyAnswer = z.looseObject({ code: z.number().optional() });
const participantPage = z.object({
  participants: z.array(z.object({ sid: z.string(), identity: z.string().nullable() })),
  meta: z.object({ next_page_url: z.string().nullish() }),
});

/** Postgres is the record. Twilio learns who is in a conversation and a message's id, never its content. */
export function twilio(
  { accountSid, serviceSid, keySid, keySecret, region, url = HOSTS[region] }: Account,
  clock: Clock,
) {
  const regional = region === 'us1' ? undefined : region;

  /** `harmless` is the error code that means that the work is done already. */
  async function call(
    method: string,
    path: string,
    { form, harmless }: { form?: Record<string, string>; harmless?: number } = {},
  ) {
    const response = await fetch(`${url}/v1/Services/${serviceSid}/${path}`, {
      method,
      headers: { authorization: `Basic ${btoa(`${keySid}:${keySecret}`)}` },
      body: form && new URLSearchParams(form),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = anyAnswer.parse(JSON.parse((await readText(response)) || '{}'));
    if (response.ok || (harmless && answer.code === harmless)) return answer;
    throw new Error(`Twilio answered ${response.status} with code ${answer.code}.`);
  }

  async function participantsOf(
    conversationId: string,
    query = '?PageSize=100',
  ): Promise<z.infer<typeof participantPage>['participants']> {
    const { participants, meta } = participantPage.parse(
      await call('GET', `Conversations/${conversationId}/Participants${query}`),
    );
    return meta.next_page_url
      ? [...participants, ...(await participantsOf(conversationId, new URL(meta.next_page_url).search))]
      : participants;
  }

  return {
    async access(identity: string) {
      const now = Math.floor(clock.now().getTime() / 1000);
      const token = await new SignJWT({ grants: { identity, chat: { service_sid: serviceSid } } })
        .setProtectedHeader({ alg: 'HS256', typ: 'JWT', cty: 'twilio-fpa;v=1', twr: regional })
        .setJti(`${keySid}-${now}`)
        .setIssuer(keySid)
        .setSubject(accountSid)
        .setIssuedAt(now)
        .setExpirationTime(now + TOKEN_SECONDS)
        .sign(new TextEncoder().encode(keySecret));
      return { token, region: regional };
    },

    /** Makes the conversation hold exactly these members. With none, it is removed. */
    async setMembers(conversationId: string, memberIds: string[]) {
      const path = `Conversations/${conversationId}`;
      if (memberIds.length === 0) return void (await call('DELETE', path, { harmless: NOT_FOUND }));
      await call('POST', 'Conversations', {
        form: { UniqueName: conversationId },
        harmless: CONVERSATION_EXISTS,
      });
      const present = await participantsOf(conversationId);
      for (const { sid } of present.filter(({ identity }) => !memberIds.includes(identity ?? ''))) {
        await call('DELETE', `${path}/Participants/${sid}`, { harmless: NOT_FOUND });
      }
      for (const Identity of memberIds.filter((id) => !present.some(({ identity }) => identity === id))) {
        await call('POST', `${path}/Participants`, { form: { Identity }, harmless: PARTICIPANT_EXISTS });
      }
    },

    /** A repeat is harmless, as apps load the message by its id. */
    announce: (conversationId: string, messageId: string) =>
      call('POST', `Conversations/${conversationId}/Messages`, {
        form: { Body: 'message', Attributes: JSON.stringify({ messageId }) },
      }),

    erase: (memberId: string) => call('DELETE', `Users/${memberId}`, { harmless: NOT_FOUND }),
    probe: () => call('GET', 'Conversations?PageSize=1'),
  };
}
