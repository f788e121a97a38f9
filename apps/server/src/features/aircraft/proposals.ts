import type { LiveryInput, ProposalInput } from '@spotter/domain/aircraft/livery';
import { repaint } from '@spotter/domain/aircraft/livery-changes';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import { ApiError } from '@spotter/domain/api/errors';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { paginate } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { tellStaff } from '../moderation/index.ts';
import { notify } from '../notifications/index.ts';
import {
  applyChange,
  correctLivery,
  historiesOf,
  LIVERY_COLUMNS,
  lockList,
  verifiedLiveries,
} from './liveries.ts';

export async function listProposals({ db, now }: Scope, page: { cursor?: string; limit: number }) {
  const proposals = db
    .selectFrom('liveries')
    .leftJoin('profiles', 'profiles.id', 'liveries.proposedBy')
    .select([
      ...LIVERY_COLUMNS,
      'endsLiveryId',
      'evidence',
      'liveries.createdAt',
      'profiles.displayName as proposer',
    ])
    .where('state', '=', 'proposed');
  const { items, nextCursor } = await paginate(proposals, page, ['liveries.createdAt', 'liveries.id'], 'asc');
  const histories = await historiesOf(
    db,
    items.map(({ registration }) => registration),
  );
  const withReplaced = items.map((proposal) => {
    const history = histories.get(registrationKey(proposal.registration)) ?? [];
    const { outcome, update } = repaint(history, proposal, berlinDayOf(now));
    return { ...proposal, replaces: (outcome === 'repainted' && update?.name) || null };
  });
  return { items: withReplaced, nextCursor };
}

export async function propose({ db, member }: Scope, id: string, { endsLiveryId, ...given }: ProposalInput) {
  // The moderator must see the livery that would end, whatever else the request says.
  const ending = endsLiveryId
    ? await verifiedLiveries(db)
        .select(['registration', 'name', 'kind', 'airline', 'type', 'startsOn'])
        .where('id', '=', endsLiveryId)
        .executeTakeFirstOrThrow()
    : {};
  const fields = { ...given, ...ending };
  await db
    .insertInto('liveries')
    .values({ id, ...fields, endsLiveryId, state: 'proposed', proposedBy: member.id })
    .onConflict((known) =>
      known.column('id').doUpdateSet(fields).where('liveries.proposedBy', '=', member.id),
    )
    .execute();
  const body = `${fields.registration} · ${fields.name}`;
  await tellStaff(db, {
    link: '/admin/liveries',
    key: `livery-proposal:${id}`,
    actorId: member.id,
    text: {
      de: { title: 'Vorschlag für die Liste', body },
      en: { title: 'A proposal for the livery list', body },
    },
  });
}

export async function saveLivery({ db, now }: Scope, id: string, livery: LiveryInput) {
  await lockList(db);
  if (await correctLivery(db, id, livery)) return;
  const history =
    (await historiesOf(db, [livery.registration])).get(registrationKey(livery.registration)) ?? [];
  await applyChange(db, repaint(history, livery, berlinDayOf(now)), id);
}

export async function decide(scope: Scope, proposalId: string, verified: boolean) {
  const { db, member } = scope;
  const proposal = await db
    .deleteFrom('liveries')
    .where('id', '=', proposalId)
    .where('state', '=', 'proposed')
    .returning([...LIVERY_COLUMNS, 'endsLiveryId', 'proposedBy'])
    .executeTakeFirst();
  if (!proposal) throw new ApiError('not_found', 'This proposal was withdrawn or is decided already.');

  const { id, endsLiveryId, proposedBy, ...livery } = proposal;
  if (verified && endsLiveryId) {
    await db
      .updateTable('liveries')
      .set({ endsOn: livery.endsOn })
      .where('id', '=', endsLiveryId)
      .where('registration', '=', livery.registration)
      .execute();
  } else if (verified) await saveLivery(scope, id, livery);

  const body = `${livery.registration} · ${livery.name}`;
  await notify(db, {
    to: proposedBy ?? [],
    category: 'moderation',
    link: `/liveries?q=${encodeURIComponent(livery.registration)}`,
    text: {
      de: {
        title: verified ? 'Dein Vorschlag ist bestätigt' : 'Dein Vorschlag wurde nicht übernommen',
        body,
      },
      en: { title: verified ? 'Your proposal is verified' : 'Your proposal was not taken up', body },
    },
    actorId: proposedBy === member.id ? member.id : undefined,
  });
}
