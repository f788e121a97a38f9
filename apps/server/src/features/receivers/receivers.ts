import type { Receiver, receiverInput } from '@spotter/domain/receivers/receiver';
import type { Db } from '../../core/database/connect.ts';
import type { Saving } from '../../core/http/editing.ts';
import { afterCommit } from '../../core/http/implement.ts';
import { refuseUnknownAirports } from '../aircraft/index.ts';
import { tellStaff } from '../moderation/index.ts';
import { notify } from '../notifications/index.ts';

export const selectReceivers = (db: Db) =>
  db
    .selectFrom('receivers')
    .select(['receivers.id', 'name', 'airport', 'state', 'heardAt', 'aircraft', 'doubted'])
    .$narrowType<{ state: Receiver['state'] }>();

export async function saveReceiver({
  db,
  member,
  params: { id },
  body: input,
}: Saving<typeof receiverInput>) {
  await refuseUnknownAirports(db, { airport: input.airport });
  const { state } = await db
    .insertInto('receivers')
    .values({ id, ...input })
    .onConflict((known) => known.column('id').doUpdateSet(input))
    .returning('state')
    .executeTakeFirstOrThrow();
  if (state !== 'pending') return;
  const text = {
    de: { title: 'Neuer Empfänger', body: 'Ein Empfänger wartet auf die Freigabe.' },
    en: { title: 'New receiver', body: 'A receiver awaits approval.' },
  };
  const notice = {
    link: '/admin/receivers',
    text,
    actorId: member.id,
    key: `receiver:${id}:${input.airport}`,
  };
  return afterCommit((context) => tellStaff(context.db, notice, member.id));
}

const DECISIONS = {
  approved: {
    de: { title: 'Empfänger freigegeben', body: 'Was er hört, zählt ab jetzt für alle.' },
    en: { title: 'Receiver approved', body: 'What it hears now counts for everyone.' },
  },
  revoked: {
    de: { title: 'Empfänger gesperrt', body: 'Was er sendet, wird nicht mehr angenommen.' },
    en: { title: 'Receiver revoked', body: 'What it sends is no longer accepted.' },
  },
};

/** Members have no right to the state, so it is set with the server's once the caller has proved to be a moderator. */
export const decideOn = (id: string, state: keyof typeof DECISIONS) =>
  afterCommit(({ db }) =>
    db.transaction().execute(async (tx) => {
      const before = await tx
        .selectFrom('receivers')
        .select(['ownerId', 'state'])
        .where('id', '=', id)
        .forUpdate()
        .executeTakeFirstOrThrow();
      if (before.state === state) return;
      await tx.updateTable('receivers').set({ state }).where('id', '=', id).execute();
      await notify(tx, {
        to: before.ownerId,
        category: 'account',
        link: '/receivers',
        text: DECISIONS[state],
      });
    }),
  );
