import type { Attachment } from '@spotter/domain/attachments/attachment';
import { toast } from '@/platform/device/toast';
import { present } from '@/ui/overlays/dialogs';

/** Shows photos on the whole screen, where they can be zoomed. */
export const openViewer = (photos: Attachment[], first = 0) =>
  import('./viewer').then(
    ({ Viewer }) => present((close) => <Viewer photos={photos} first={first} onClose={close} />),
    () => toast.error({ code: 'offline' }),
  );
