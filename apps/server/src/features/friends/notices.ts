import type { Scope } from '../../core/http/implement.ts';
import { ownName } from '../account/index.ts';
import { notify } from '../notifications/index.ts';

const NOTICES = {
  sent: { de: 'möchte mit dir befreundet sein.', en: 'wants to be your friend.' },
  friends: { de: 'hat deine Anfrage angenommen.', en: 'accepted your request.' },
};

/** By its key, the notice goes with the request or the friendship. */
export async function tellOfFriendship(scope: Scope, to: string, step: keyof typeof NOTICES) {
  const { db, member } = scope;
  const title = await ownName(scope);
  await notify(db, {
    to,
    category: 'friends',
    link: step === 'sent' ? '/friends' : `/member/${member.id}`,
    text: { de: { title, body: NOTICES[step].de }, en: { title, body: NOTICES[step].en } },
    actorId: member.id,
    key: `friendship:${step}:${member.id}`,
  });
}
