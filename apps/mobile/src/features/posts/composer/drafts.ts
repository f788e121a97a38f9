import { ApiError } from '@spotter/domain/api/errors';
import { useQuery } from '@tanstack/react-query';
import { keepFile } from '@/features/attachments';
import { queryClient } from '@/platform/data/query-client';
import type { PickedMedia } from '@/platform/media/types';
import { useSession } from '@/platform/session/session';
import { fileStore } from '@/platform/storage/file-store';
import { recordStore } from '@/platform/storage/record-store';
import { emptyDraft, fileIdsOf, type Details, type Draft, type DraftFile } from './draft';
import { draftFormat } from './draft-format';

const DRAFTS = ['drafts'];
const store = () => recordStore(draftFormat, useSession.getState().userId ?? '');
const refresh = () => queryClient.invalidateQueries({ queryKey: DRAFTS });

/** Newest first. */
export const useDrafts = () =>
  useQuery({
    queryKey: DRAFTS,
    queryFn: async () => (await store().all()).sort((a, b) => b.savedAt - a.savedAt),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

export async function saveDraft(draft: Draft) {
  await store()
    .put({ ...draft, savedAt: Date.now() })
    .catch((error: unknown) => Promise.reject(new ApiError('device_full', String(error))));
}

/** Leaves the files to whoever has taken the draft over. */
export async function forgetDraft(id: string) {
  await store().remove(id);
  await refresh();
}

export const dropFiles = (files: DraftFile[]) =>
  Promise.all(fileIdsOf(files).map((id) => fileStore.drop(id)));

export async function deleteDraft({ id, files }: Draft) {
  await forgetDraft(id);
  await dropFiles(files);
}

export async function keepMedia(picked: PickedMedia[]): Promise<DraftFile[]> {
  for (const { id, file } of picked) await keepFile(id, file);
  return picked.map(({ file: _, ...facts }) => facts);
}

export async function createDraft(
  picked: PickedMedia[],
  details: Partial<Details> & Pick<Draft, 'id' | 'entryId'>,
) {
  await saveDraft({ ...emptyDraft(details.id), ...details, files: await keepMedia(picked) });
}
