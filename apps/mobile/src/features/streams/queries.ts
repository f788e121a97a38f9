import { streamsChanged } from '@spotter/domain/streams/broadcasts';
import { invalidate, useApiQuery } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { defineSwitch } from '@/platform/outbox/switch';
import { useBroadcast } from '@/platform/server/broadcasts';
import { useTexts } from './texts';

export function useStreams() {
  useBroadcast(streamsChanged, () => invalidate('GET /streams'), 'community');
  return useApiQuery('GET /streams');
}

export const useReminder = defineSwitch('/streams/:id/reminder', {
  invalidates: ['GET /streams'],
  onSwitched: (_, on) => on && toast.success(useTexts.translate('willRemind')),
});
