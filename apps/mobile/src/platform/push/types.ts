import type { PushDevice } from '@spotter/domain/notifications/push-device';

export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface DevicePush {
  /** The vendor that learns of the member when pushes are turned on, where that is more than a relay. */
  vendor?: string;
  permission(): Promise<PushPermission>;
  ask(): Promise<PushPermission>;
  subscribe(memberId: string): Promise<PushDevice>;
  unsubscribe(): Promise<void>;
  /** Calls back with the path of a tapped push, also of the one that started the app. */
  onOpen(open: (link: string) => void): () => void;
}
