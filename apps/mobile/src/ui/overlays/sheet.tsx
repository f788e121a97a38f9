import { useAskBeforeUnload } from '../layout/leave-page';
import { confirmDiscard, DialogHost } from './dialogs';
import { ModalFrame, type ModalFrameProps } from './modal-frame';
import { Toasts } from './toasts';

interface SheetProps extends ModalFrameProps {
  open?: boolean;
  /** Asks before it closes. */
  dirty?: boolean;
}

/** Rises from the bottom on phones; a dialog or a side panel when wide. */
export function Sheet({ open = true, dirty, onClose, ...props }: SheetProps) {
  useAskBeforeUnload(open && !!dirty);
  if (!open) return null;
  const close = async () => (!dirty || (await confirmDiscard())) && onClose();
  const above = (
    <>
      <DialogHost />
      <Toasts />
    </>
  );
  return <ModalFrame {...props} onClose={close} above={above} />;
}
