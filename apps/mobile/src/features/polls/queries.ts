import type { ApiKey } from '@spotter/domain/api/client';
import { pollChanged } from '@spotter/domain/polls/broadcasts';
import type { Poll } from '@spotter/domain/polls/endpoints';
import { updateAnswers, updateItems, useApiMutation } from '@/platform/data/queries';
import { useBroadcast } from '@/platform/server/broadcasts';

export const POLL_VIEWS: ApiKey[] = ['GET /polls', 'GET /polls/:id', 'GET /feed'];

function updatePoll(change: Partial<Poll>) {
  const changed = (poll: Poll) => (poll.id === change.id ? { ...poll, ...change } : poll);
  updateAnswers('GET /polls/:id', changed);
  updateItems('GET /polls', (polls) => polls.map(changed));
}

export function useLiveResults(id: string) {
  useBroadcast(pollChanged, (change) => change.id === id && updatePoll(change), 'community');
}

export const useVote = () => useApiMutation('PUT /polls/:id/vote', { onSuccess: updatePoll });
