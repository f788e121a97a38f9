import { pollChanged } from '@spotter/domain/polls/broadcasts';
import { polls } from '@spotter/domain/polls/changes';
import type { Poll } from '@spotter/domain/polls/endpoints';
import { learn } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { queueWrite } from '@/platform/outbox';
import { useBroadcast } from '@/platform/server/broadcasts';

export function useLiveResults(id: string) {
  useBroadcast(pollChanged, (change) => change.id === id && learn(polls.refresh(change)), 'community');
}

export function vote({ id, question, options }: Poll, option: number) {
  const body = { option, seen: { question, option: options[option] ?? '' } };
  queueWrite('PUT /polls/:id/vote', { params: { id }, body }, { label: question }).catch(toast.error);
}
