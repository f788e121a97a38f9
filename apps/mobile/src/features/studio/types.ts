import type { Edit } from '@spotter/domain/studio/edit';
import type { PickedMedia } from '@/platform/media/types';

export interface StudioResult {
  edit: Edit;
  jpeg: Uint8Array<ArrayBuffer>;
}

export interface StudioProps {
  /** The original, in the file store. */
  media: Pick<PickedMedia, 'id' | 'type'>;
  edit?: Edit;
  subtitle: string;
  /** What a first text starts with, such as registration and airport. */
  suggestedText: string;
  /** Null if the edit changes nothing. The studio stays open until this resolves. */
  onDone(result: StudioResult | null): Promise<void>;
  onClose(): void;
}
