import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../core/context.ts';
import type { Settings } from '../../core/settings/index.ts';
import { dataOf, postJson, type PushSender } from './sender.ts';

/** A campaign keeps the settings of its first call, so a change to them needs a new name. */
const CAMPAIGN = 'spotter-notifications-v1';
const TTL_MINUTES = 12 * 60;

const answer = z.object({ status: z.string(), Error_Message: z.string().optional() });

function required(settings: Settings, name: `MOENGAGE_${'WORKSPACE_ID' | 'PUSH_KEY' | 'DATA_KEY'}`) {
  const value = settings[name];
  if (!value) throw new Error(`MoEngage needs the setting ${name}.`);
  return value;
}

/** Failures also arrive with HTTP 200. */
function expectSuccess({ status, Error_Message }: z.infer<typeof answer>) {
  if (status.toLowerCase() !== 'success') throw new Error(`MoEngage refused: ${Error_Message ?? status}`);
}

/** MoEngage reads {{ and {% as the start of a template, and members' words must stay words. */
const literal = (words: string) => words.replace(/\{(?=[{%#])/g, '{\u200b');

export const moEngageSender = (settings: Settings): PushSender => ({
  async send({ address }, message) {
    const workspace = required(settings, 'MOENGAGE_WORKSPACE_ID');
    const key = required(settings, 'MOENGAGE_PUSH_KEY');
    const data = Object.entries(dataOf(message)).map(([name, value]) => [name, String(value)]);
    const payload = {
      title: literal(message.title),
      message: literal(message.body),
      collapseReplaceKey: message.id,
      defaultAction: {
        type: 'deeplinking',
        value: `spotter:/${message.link}`,
        kvPairs: Object.fromEntries(data),
      },
    };
    const headers = {
      authorization: `Basic ${btoa(`${workspace}:${key}`)}`,
      'x-moe-appkey': workspace,
      'x-moe-query-type': 'user',
      'x-moe-pushapi-signature': createHash('sha256').update(`${workspace}|${CAMPAIGN}|${key}`).digest('hex'),
    };
    expectSuccess(
      await postJson(`${settings.MOENGAGE_PUSH_URL}/v2.1/transaction/sendpush`, answer, headers, {
        campaignName: CAMPAIGN,
        targetPlatform: ['ANDROID', 'IOS'],
        targetAudience: 'User',
        targetUserAttributes: {
          attribute: 'USER_ATTRIBUTE_UNIQUE_ID',
          comparisonParameter: 'is',
          attributeValue: address,
        },
        campaignDelivery: { type: 'soon' },
        payload: { ANDROID: payload, IOS: payload },
        // Frequency capping would drop alerts, and night mode is ours to apply.
        advancedSettings: { ignoreFC: 'true', bypassDND: true, ttl: { ANDROID: TTL_MINUTES } },
      }),
    );
    return { state: 'accepted' };
  },
});

/** Does nothing where MoEngage is not set up. Throws unless MoEngage has taken the request. */
export async function eraseAtMoEngage({ settings, clock }: Context, memberId: string) {
  const workspace = settings.MOENGAGE_WORKSPACE_ID;
  if (!workspace) return;
  const headers = {
    authorization: `Basic ${btoa(`${workspace}:${required(settings, 'MOENGAGE_DATA_KEY')}`)}`,
  };
  expectSuccess(
    await postJson(`${settings.MOENGAGE_API_URL}/v1/opengdpr_requests/${workspace}`, answer, headers, {
      request_type: 'erasure',
      submitted_time: clock.now().toISOString(),
      api_version: '1.0',
      identities: [{ identity_type: 'ID', identity_value: memberId }],
    }),
  );
}
