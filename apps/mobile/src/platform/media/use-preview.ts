import { useEffect, useState } from 'react';
import { fileStore } from '../storage/file-store';
import { makePreview, type Preview, type PreviewOptions } from './preview';
import type { PickedMedia } from './types';

/** Without `file`, it is looked up in the file store. */
export type Previewable = Pick<PickedMedia, 'id' | 'kind' | 'type'> & Partial<Pick<PickedMedia, 'file'>>;

// One decode at a time keeps memory flat, and one that has scrolled away meanwhile is skipped.
let queue: Promise<unknown> = Promise.resolve();

/** Undefined while it loads, and null if this device cannot show the file. */
export function usePreview({ id, kind, type, file }: Previewable, { edge, timeMs }: PreviewOptions) {
  const [shown, setShown] = useState<{ id: string; preview: Preview | null }>();

  useEffect(() => {
    let wanted = true;
    queue = queue.then(async () => {
      if (!wanted) return;
      const content = file ?? (await fileStore.open(id).catch(() => null));
      const preview = content
        ? await makePreview({ file: content, kind, type }, { edge, timeMs }).catch(() => null)
        : null;
      if (wanted) setShown({ id, preview });
      else preview?.release();
    });
    return () => {
      wanted = false;
    };
  }, [id, kind, type, file, edge, timeMs]);

  useEffect(() => () => shown?.preview?.release(), [shown]);

  return shown?.id === id ? shown.preview && shown.preview.source : undefined;
}
