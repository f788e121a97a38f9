import type { Settings } from '../../core/settings/index.ts';

export interface FoundPhoto {
  pageUrl: string;
  fileUrl: string;
  author: string;
  licence: string;
  takenOn: string;
}

export interface PhotoSource {
  /** The outside views of an aircraft that have a date, an author and a free licence, newest first. */
  search(registration: string): Promise<FoundPhoto[]>;
  download(photo: FoundPhoto): Promise<Buffer>;
}

export const fetchesPhotos = ({ COMMONS_PHOTOS, DEMO, OFFLINE }: Settings) =>
  COMMONS_PHOTOS && !DEMO && !OFFLINE;
