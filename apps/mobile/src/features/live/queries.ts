import { streamsChanged } from '@spotter/domain/live/events';
import { useLiveEvent } from '@/platform/live';
import { invalidate, useApiQuery } from '@/platform/queries';

export function useStreams() {
  useLiveEvent(streamsChanged, () => invalidate('GET /streams'), 'community');
  return useApiQuery('GET /streams');
}
