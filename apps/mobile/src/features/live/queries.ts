import { streamsChanged } from '@spotter/domain/live/events';
import { useLiveEvent } from '@/platform/live';
import { defineSwitch } from '@/platform/outbox/switch';
import { invalidate, useApiQuery } from '@/platform/queries';
import { toast } from '@/platform/toast';
import { useTexts } from './texts';

export function useStreams() {
  useLiveEvent(streamsChanged, () => invalidate('GET /streams'), 'community');
  return useApiQuery('GET /streams');
}

export const useReminder = defineSwitch('/streams/:id/reminder', {
  invalidates: ['GET /streams'],
  onSwitched: (_, on) => on && toast.success(useTexts.translate('willRemind')),
});
