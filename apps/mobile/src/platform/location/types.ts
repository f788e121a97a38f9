import type { Point } from '@spotter/domain/api/schemas';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export interface Fix extends Point {
  /** The radius of doubt, in metres. */
  accuracy: number;
}

export interface LocationDevice {
  permission(): Promise<LocationPermission>;
  ask(): Promise<LocationPermission>;
  /** Reports null while there is no position. Returns the function that stops it. */
  watch(report: (fix: Fix | null) => void): () => void;
  /** Missing where the app cannot open the settings in which a refusal is taken back. */
  openSettings?: () => unknown;
}
