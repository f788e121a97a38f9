import type { ApiKey } from '@spotter/domain/api/client';
import type { Thread } from '@spotter/domain/forum/endpoints';
import { updateAnswers, updateItems, useApiQuery } from '@/platform/data/queries';
import { useLanguage } from '@/platform/language/texts';
import { defineSwitch } from '@/platform/outbox/switch';

export const THREAD_VIEWS: ApiKey[] = ['GET /threads', 'GET /threads/:id'];

/** Named in the member's language. */
export function useCategories() {
  const language = useLanguage();
  const { data = [] } = useApiQuery('GET /forum/categories');
  return data.map(({ id, nameDe, nameEn }) => ({ value: id, label: language === 'de' ? nameDe : nameEn }));
}

export const withUpvote = (thread: Thread, upvoted: boolean) => ({
  ...thread,
  upvoted,
  upvoteCount: thread.upvoteCount + Number(upvoted) - Number(thread.upvoted),
});

export const useUpvote = defineSwitch('/threads/:id/upvote', {
  onSwitched(id, upvoted) {
    const changed = (thread: Thread) => (thread.id === id ? withUpvote(thread, upvoted) : thread);
    updateAnswers('GET /threads/:id', changed);
    updateItems('GET /threads', (threads) => threads.map(changed));
  },
});
