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

export const vote = ({ id, question }: Poll, option: number) =>
  queueWrite('PUT /polls/:id/vote', { params: { id }, body: { option } }, { label: question }).catch(
    toast.error,
  );
