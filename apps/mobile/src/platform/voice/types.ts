import type { DeviceFile } from '../storage/types';

export interface Recording {
  stop(): Promise<DeviceFile>;
}
