import type { Settings } from '../../core/settings/index.ts';
import { dataOf, TIMEOUT_SECONDS, type PushSender } from './sender.ts';
import { vapidKeys } from './vapid.ts';

export function webPushSender(settings: Settings): PushSender {
  // Push services want a contact, and take only https or mailto.
  const subject = settings.PUBLIC_URL.startsWith('https:')
    ? settings.PUBLIC_URL
    : 'mailto:operator@example.org';
  const vapidDetails = { subject, ...vapidKeys(settings) };

  return {
    async send({ address, keys }, message) {
      if (!keys) return { state: 'gone' };
      // Loaded on first use, since it takes 6 MB and many servers have no browser to push to.
      const webPush = await import('web-push');
      const { headers, body } = webPush.generateRequestDetails(
        { endpoint: address, keys },
        JSON.stringify({ title: message.title, body: message.body, data: dataOf(message) }),
        // No topic: Chrome's pushes go through Firebase, which keeps only four of those for a device without signal.
        { vapidDetails, TTL: message.ttlSeconds, urgency: 'high' },
      );
      const response = await fetch(address, {
        method: 'POST',
        headers,
        body: new Uint8Array(body),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_SECONDS * 1000),
      });
      await response.body?.cancel();
      if (response.status === 404 || response.status === 410) return { state: 'gone' };
      if (!response.ok) throw new Error(`${new URL(address).host} answered ${response.status}.`);
      return { state: 'accepted' };
    },
  };
}
