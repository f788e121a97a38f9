import type { Language } from '@spotter/domain/account/member';
import type { Destination, Relay } from '@spotter/domain/relays/relay';
import { daysAfter } from '@spotter/domain/time/days-after';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../core/context.ts';
import { schedule } from '../../core/queue/job.ts';
import { VendorRefusal } from '../../services/fetch-json.ts';
import { messengers } from '../../services/relays/index.ts';
import type { Messenger } from '../../services/relays/messenger.ts';
import { pendingFor, type Pending } from './pending.ts';
import { relayJob } from './queue.ts';

type Connected = Relay & Destination;

/** With the greeting, this keeps within Discord's burst of five, and far below Telegram's 20 a minute. */
const MESSAGES_PER_RUN = 4;
/** So long after its flight a message is still corrected. It ends before a tip expires, which is no withdrawal. */
const FOLLOWED_DAYS = 5;
const LEASE_SECONDS = 120;
const PAUSE_SECONDS = { refused: 3600, unreachable: 120 };

const GREETINGS: Record<Language, (airport: string) => string> = {
  de: (airport) => `Hier erscheinen ab jetzt die Highlights und Tipps für ${airport}.`,
  en: (airport) => `The highlights and tips for ${airport} will appear here.`,
};

/** The call got no further than the lookup or the connection, or was answered with a no. */
const surelyFailed = (error: unknown) =>
  error instanceof VendorRefusal ||
  /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|ENETUNREACH|UND_ERR_CONNECT_TIMEOUT)$/.test(
    String((error as { cause?: { code?: string } }).cause?.code),
  );

/** Neither vendor can tell a repeat, so a message is noted before it goes, and one whose answer is lost never goes again. */
async function deliver({ db }: Context, messenger: Messenger, relay: Connected, pending: Pending) {
  const { message, messageId, ...fields } = pending;
  const key = { relayId: relay.id, subjectId: pending.subjectId };
  const note = db.updateTable('private.relayMessages').where((eb) => eb.and(key));
  if (messageId) {
    await messenger.edit(relay, messageId, message);
    await note.set(fields).execute();
    return;
  }
  await db
    .insertInto('private.relayMessages')
    .values({ ...key, ...fields })
    .execute();
  try {
    await note.set({ messageId: await messenger.send(relay, message) }).execute();
  } catch (error) {
    if (surelyFailed(error))
      await db
        .deleteFrom('private.relayMessages')
        .where((eb) => eb.and(key))
        .execute();
    throw error;
  }
}

/** Both vendors give it in the answer's body. */
const pauseAskedFor = (refusal: VendorRefusal) =>
  Math.ceil(Number(/"retry_after":\s*([\d.]+)/.exec(refusal.reason())?.[1] ?? 60));

function setbackOf(error: unknown) {
  const refusal = error instanceof VendorRefusal ? error : undefined;
  if (refusal?.status === 429) return { problem: null, seconds: pauseAskedFor(refusal) };
  const problem = refusal && refusal.status < 500 ? 'refused' : 'unreachable';
  return { problem, seconds: PAUSE_SECONDS[problem] };
}

async function serve(context: Context, messenger: Messenger, relay: Connected) {
  const { db, clock, log } = context;
  const row = db.updateTable('relays').where('id', '=', relay.id);
  const noteSuccess = () => row.set({ sentAt: clock.now().toISOString(), problem: null }).execute();
  try {
    if (!relay.sentAt) {
      await messenger.send(relay, { title: GREETINGS[relay.language](relay.airport), lines: [] });
      await noteSuccess();
    }
    for (const pending of (await pendingFor(context, relay)).slice(0, MESSAGES_PER_RUN)) {
      await deliver(context, messenger, relay, pending);
      await noteSuccess();
    }
    await row.set({ dueAt: clock.now().toISOString() }).execute();
  } catch (err) {
    log.warn({ err, relay: relay.id }, 'A relay failed');
    const { problem, seconds } = setbackOf(err);
    await row.set({ problem, dueAt: addSeconds(clock.now(), seconds).toISOString() }).execute();
  }
}

async function sendAll(context: Context) {
  const { db, clock } = context;
  const vendors = context.use(messengers);
  if (!vendors) return;
  const now = clock.now();
  await db
    .deleteFrom('private.relayMessages')
    .where('expectedAt', '<', daysAfter(now, -FOLLOWED_DAYS).toISOString())
    .execute();
  const due = await db
    .updateTable('relays')
    .set({ dueAt: addSeconds(now, LEASE_SECONDS).toISOString() })
    .where('dueAt', '<=', now.toISOString())
    .returningAll()
    .$castTo<Connected>()
    .execute();
  await Promise.all(due.map((relay) => serve(context, vendors[relay.vendor], relay)));
}

export const relayJobs = [schedule(relayJob.name, '* * * * *', sendAll)];
