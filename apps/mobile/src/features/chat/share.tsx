import { toast } from '@/platform/toast';
import { present } from '@/ui/dialogs';

/** Offers a flight, spot or event as a link or as a message. */
export const shareWithChats = (link: string, title: string) =>
  import('./share-sheet').then(
    ({ default: ShareSheet }) => present((close) => <ShareSheet link={link} title={title} onClose={close} />),
    () => toast.error({ code: 'offline' }),
  );
