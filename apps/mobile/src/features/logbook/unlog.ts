import type { Entry } from '@spotter/domain/logbook/entry';
import { confirmDelete } from '@/ui/overlays/dialogs';
import { deleteEntry } from './queries';
import { useTexts } from './texts';

const holdsOnlyTheTap = ({ note, msn, extras, photoUrl, location }: Entry) =>
  !note && !msn && extras.length === 0 && !photoUrl && !location;

/** Takes back a "Seen it". It asks first, unless `entry` shows that the line has gained nothing since. */
export async function unlog(id: string, registration: string, entry?: Entry) {
  const t = useTexts.translate;
  const effects = [t('deleteSeen', { registration }), entry?.photoUrl && t('deleteMessage')];
  const question = { title: t('deleteTitle'), message: effects.filter(Boolean).join(' ') };
  if ((entry && holdsOnlyTheTap(entry)) || (await confirmDelete(question))) await deleteEntry(id);
}
