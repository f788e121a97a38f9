import { PHOTO_ARCHIVE } from '@spotter/domain/logbook/photos/changes';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { invalidate } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import type { FolderPhoto } from './scan-folder';
import { NOTHING_SENT, sendFolder, type Sent } from './send-folder';
import { unfinishedImports } from './unfinished';
import { useStoppable } from './use-stoppable';

export function useFolderImport(folderName: string) {
  const unfinished = unfinishedImports(useMe().id);
  const [id, setId] = useState(newId);
  const [sent, setSent] = useState(NOTHING_SENT);
  const task = useStoppable();
  const report = (change: (sent: Sent) => Partial<Sent>) => setSent((old) => ({ ...old, ...change(old) }));

  async function send(photos: FolderPhoto[], signal: AbortSignal) {
    const begun = (await unfinished.all()).find((each) => each.folderName === folderName) ?? {
      id,
      folderName,
    };
    setId(begun.id);
    await unfinished.put(begun);
    await sendFolder({ ...begun, signal, report }, photos).finally(
      () => void invalidate(...PHOTO_ARCHIVE.outdates),
    );
    if (!signal.aborted) await unfinished.remove(begun.id);
  }

  const start = (photos: FolderPhoto[]) => task.start((signal) => send(photos, signal));
  return { ...task, id, sent, start, forget: () => unfinished.remove(id) };
}

export type FolderImport = ReturnType<typeof useFolderImport>;
