import { provide } from '../core/context.ts';
import { pushSender } from '../services/push/index.ts';
import type { PushMessage, PushSender } from '../services/push/sender.ts';
import type { TestMember } from './server.ts';

const accept: PushSender['send'] = async () => ({ state: 'accepted' });

/** Stands in for the push services. A test sets `answer` to make them fail. */
export function pushRecorder() {
  const accepted: (PushMessage & { address: string })[] = [];
  const recorder = {
    answer: accept,
    service: provide(pushSender, {
      async send(target, message): ReturnType<PushSender['send']> {
        const outcome = await recorder.answer(target, message);
        if (outcome.state === 'accepted') accepted.push({ ...message, address: target.address });
        return outcome;
      },
    }),
    async addPhone(member: TestMember, name = member.id) {
      const address = `ExpoPushToken[${name}]`;
      await member.api('POST /push/devices', { body: { kind: 'expo', address } });
      return address;
    },
    /** What was accepted since the last call. */
    take: () => accepted.splice(0),
  };
  return recorder;
}
