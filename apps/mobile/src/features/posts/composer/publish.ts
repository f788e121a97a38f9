import { router } from 'expo-router';
import { toast } from '@/platform/device/toast';
import { call, discard, enqueue, onSent, useUnsentCount } from '@/platform/outbox';
import { toNewPost, uploadOf, type Draft } from './draft';
import { draftFormat } from './draft-format';
import { forgetDraft, saveDraft } from './drafts';
import { useTexts } from './texts';

export const POST_LANES = 'new-post:';

const t = useTexts.translate;

export const usePendingPostCount = () => useUnsentCount(POST_LANES);

/** The outbox takes the draft over with its files, and hands it back in `reopen`. */
export async function publish(draft: Draft) {
  const params = { id: draft.id };
  await enqueue({
    id: draft.id,
    lane: POST_LANES + draft.id,
    label: draft.registration || draft.caption.slice(0, 60) || t('pending'),
    meta: draftFormat.stamp(draft),
    uploads: [
      {
        files: draft.files.map(uploadOf),
        start: call('PUT /posts/:id', { params, body: toNewPost(draft, new Date()) }),
        finish: call('POST /posts/:id/finish', { params }),
        check: call('GET /posts/:id/upload', { params }),
      },
    ],
    companions: draft.files.filter(({ edited }) => edited).map(({ id }) => id),
  });
  await forgetDraft(draft.id);
}

/** What the server has of it is deleted. It keeps its id, so that the same post cannot come out twice. */
export async function reopen(draft: Draft) {
  await saveDraft(draft);
  await discard(draft.id, { keepFiles: true });
  router.navigate(`/compose?draft=${draft.id}`);
}

onSent(({ id, lane }) => {
  if (!lane.startsWith(POST_LANES)) return;

  toast.success(t('published'), { label: t('view'), onPress: () => router.navigate(`/post/${id}`) });
});
