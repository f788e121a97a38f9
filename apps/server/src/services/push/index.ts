import { defineService } from '../../core/context.ts';
import { expoSender } from './expo.ts';
import { moEngageSender } from './moengage.ts';
import type { PushSender } from './sender.ts';
import { webPushSender } from './web-push.ts';

/** Each device names the service that reaches it. */
export const pushSender = defineService<PushSender>(({ settings, db }) => {
  const senders: Record<string, PushSender | undefined> = {
    web: webPushSender(settings),
    expo: expoSender(settings, db),
    moengage: settings.MOENGAGE_WORKSPACE_ID ? moEngageSender(settings) : undefined,
  };
  return {
    send: async (target, message) => senders[target.kind]?.send(target, message) ?? { state: 'gone' },
  };
});
