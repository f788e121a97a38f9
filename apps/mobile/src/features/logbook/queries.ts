import type { ApiKey, ApiRequest } from '@spotter/domain/api/client';
import { call, enqueue, useOutbox } from '@/platform/outbox';
import { useTexts } from './texts';

export type NewEntry = ApiRequest<'PUT /logbook/entries'>['body']['entries'][number];

/** The answers that change with the logbook. */
export const LOGBOOK_VIEWS: ApiKey[] = [
  'GET /logbook/entries',
  'GET /logbook/entries/:id',
  'GET /logbook/totals',
  'GET /logbook/imports',
  'GET /archive/months/:month',
  'GET /archive/map',
  'GET /archive/entries',
  'GET /collection/summary',
  'GET /collection/groups',
  'GET /collection/aircraft',
  'GET /collection/liveries',
  'GET /today',
  'GET /today/preview',
  'GET /airports/:airport/plan',
  'GET /sightings',
  'GET /sightings/:id',
];

const LANE = 'logbook';
const queued = () => ({ lane: LANE, label: useTexts.translate('title'), invalidates: LOGBOOK_VIEWS });

/** Both go through the outbox, so they work at a fence with no signal. */
export const saveEntries = (entries: NewEntry[]) =>
  enqueue({ ...queued(), call: call('PUT /logbook/entries', { body: { entries } }) });

export const deleteEntry = (id: string) =>
  enqueue({ ...queued(), call: call('DELETE /logbook/entries/:id', { params: { id } }) });

/** By id, the latest change that the server has not confirmed. A deletion has no `entry`. */
export function useUnsentChanges() {
  const changes = useOutbox(LANE).flatMap((item) => {
    if (item.call?.key === 'DELETE /logbook/entries/:id')
      return { id: item.call.request.params.id, item, entry: undefined as NewEntry | undefined };
    return item.call?.key === 'PUT /logbook/entries'
      ? item.call.request.body.entries.map((entry) => ({ id: entry.id, item, entry }))
      : [];
  });
  return new Map(changes.map((change) => [change.id, change]));
}
