import type { ApiKey } from '@spotter/domain/api/client';
import type { Thread } from '@spotter/domain/forum/endpoints';
import { invalidate, updateAnswers, updateItems, useApiMutation, useApiQuery } from '@/platform/queries';
import { useLanguage } from '@/platform/texts';
import { toast } from '@/platform/toast';

export const THREAD_VIEWS: ApiKey[] = ['GET /threads', 'GET /threads/:id'];

/** Named in the member's language. */
export function useCategories() {
  const language = useLanguage();
  const { data = [] } = useApiQuery('GET /forum/categories');
  return data.map(({ id, nameDe, nameEn }) => ({ value: id, label: language === 'de' ? nameDe : nameEn }));
}

export function useToggleUpvote({ id, upvoted, upvoteCount }: Thread) {
  const { mutate } = useApiMutation('PUT /threads/:id/upvote', {
    onError(error) {
      toast.error(error);
      void invalidate(...THREAD_VIEWS);
    },
  });
  return () => {
    const change = { upvoted: !upvoted, upvoteCount: upvoteCount + (upvoted ? -1 : 1) };
    const changed = (thread: Thread) => (thread.id === id ? { ...thread, ...change } : thread);
    updateAnswers('GET /threads/:id', changed);
    updateItems('GET /threads', (threads) => threads.map(changed));
    mutate({ params: { id }, body: { upvoted: change.upvoted } });
  };
}
