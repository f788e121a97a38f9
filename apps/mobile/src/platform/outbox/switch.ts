import type { ApiKey, ApiResponse } from '@spotter/domain/api/client';
import { haptics } from '../device/haptics';
import { toast } from '../device/toast';
import { enqueue, onSent, useOutbox } from './index';
import type { Call } from './item';

/** A path such as `/posts/:id/like`, which PUT turns on and DELETE turns off. */
type SwitchPath<Key = ApiKey> = Key extends `PUT ${infer Path}`
  ? `DELETE ${Path}` extends ApiKey
    ? Path
    : never
  : never;

interface SwitchOptions<Answer> {
  invalidates?: ApiKey[];
  /** Puts the new position into the cache. There is no answer if another tab has sent it. */
  onSwitched?: (id: string, on: boolean, answer: Answer | undefined) => void;
}

/** What the lane's last call is about to set, so that every screen agrees on it, also after a restart. */
export function useUnsentOr<Value>(lane: string, confirmed: Value) {
  const unsent = useOutbox<Value>(lane).at(-1);
  return unsent && !unsent.failed ? unsent.meta : confirmed;
}

/** Gives a hook for a switch that moves at once and is sent when there is a signal. `label` names it in the outbox. */
export function defineSwitch<Path extends SwitchPath>(
  path: Path,
  { invalidates, onSwitched }: SwitchOptions<ApiResponse<`PUT ${Path}` & ApiKey>>,
) {
  const lanes = `${path} `;
  onSent(({ lane, meta }, answer) => {
    if (lane.startsWith(lanes)) onSwitched?.(lane.slice(lanes.length), meta as boolean, answer as never);
  });

  return function useSwitch(id: string, confirmed: boolean, label: string) {
    const on = useUnsentOr(lanes + id, confirmed);
    function toggle() {
      haptics.tap();
      const call = { key: `${on ? 'DELETE' : 'PUT'} ${path}`, request: { params: { id } } } as Call;
      enqueue({ lane: lanes + id, latestOnly: true, meta: !on, label, call, invalidates }).catch(toast.error);
    }
    return [on, toggle] as const;
  };
}
