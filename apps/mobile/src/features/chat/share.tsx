import { toast } from '@/platform/device/toast';
import { present } from '@/ui/overlays/dialogs';

/** Offers a flight, spot or event as a link or as a message. */
export const shareWithChats = (link: string, title: string) =>
  import('./share-sheet').then(
    ({ default: ShareSheet }) => present((close) => <ShareSheet link={link} title={title} onClose={close} />),
    () => toast.error({ code: 'offline' }),
  );
