import type { Camera } from '@spotter/domain/attachments/attachment';
import type { Capture } from '@spotter/domain/capture/capture';
import type { MediaType } from '@spotter/domain/capture/media-type';
import type { Subject } from '@spotter/domain/reading/words/read-words';
import type { DeviceFile, KeptFile } from '../storage/types';

export type MediaKind = 'image' | 'gif' | 'video';

export interface ChosenFile {
  name: string;
  /** The folders that it was picked in and its name, with `/` between them. */
  path?: string;
  file: DeviceFile;
  /** The XMP file beside it, where an editor keeps a raw file's keywords. */
  sidecar?: DeviceFile;
  /** Android's id in the media store, where the picker gives it. */
  libraryId?: string | null;
}

/** All that is known of a photo or clip. It is JSON, so it can be stored with a draft. */
export interface MediaFacts extends KeptFile {
  name: string;
  kind: MediaKind;
  type: MediaType;
  durationMs: number | null;
  capture: Capture;
  camera: Camera | null;
  /** What its name and tags say, where that was asked for. */
  subject?: Subject;
}

export interface PickedMedia extends MediaFacts {
  file: DeviceFile;
}

/** `limit` is in megabytes or minutes. */
export type Refusal = { name: string } & (
  { reason: 'unsupported_format' | 'unreadable' } | { reason: 'too_large' | 'too_long'; limit: number }
);

export interface ChooseOptions {
  kinds: readonly MediaKind[];
  /** Browsers ignore it, so the caller still counts. */
  limit: number;
}
