import { streamsChanged } from '@spotter/domain/streams/broadcasts';
import { invalidate, useApiQuery } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { onSent } from '@/platform/outbox';
import { useBroadcast } from '@/platform/server/broadcasts';
import { useTexts } from './texts';

export function useStreams() {
  useBroadcast(streamsChanged, () => invalidate('GET /streams'), 'community');
  return useApiQuery('GET /streams');
}

onSent(({ call }) => {
  if (call?.key === 'PUT /streams/:id/reminder') toast.success(useTexts.translate('willRemind'));
});
