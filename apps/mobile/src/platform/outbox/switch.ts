import type { QueuedKey } from '@spotter/domain/api/changes';
import { haptics } from '../device/haptics';
import { toast } from '../device/toast';
import { queueWrite } from './index';

/** A path such as `/posts/:id/like`, which PUT turns on and DELETE turns off. */
type SwitchPath<Key = QueuedKey> = Key extends `PUT ${infer Path}`
  ? `DELETE ${Path}` extends QueuedKey
    ? Path
    : never
  : never;

/** `label` names the change in the outbox. */
export function setSwitch(path: SwitchPath, id: string, on: boolean, label: string) {
  haptics.tap();
  queueWrite(`${on ? 'PUT' : 'DELETE'} ${path}`, { params: { id } }, { label }).catch(toast.error);
}
