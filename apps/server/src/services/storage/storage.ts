export interface UploadTarget {
  url: string;
  /** To be sent unchanged with the PUT. */
  headers: Record<string, string>;
}

/** Keys look like `<area>/<member id>/…`. A key's extension gives the type that it is served with. */
export interface Storage {
  /** For one PUT. A second one is answered 412, so that a checked file cannot be swapped. */
  uploadTarget(key: string, file: { contentType: string; maxBytes: number }): Promise<UploadTarget>;
  /** Without `expiresAt`, the link stays the same for a day, so that caches work, and lasts one more. */
  downloadUrl(key: string, options?: { expiresAt?: Date }): Promise<string>;
  /** Bytes, or null where there is no such file. */
  size(key: string): Promise<number | null>;
  read(key: string): Promise<AsyncIterable<Uint8Array>>;
  write(key: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  /** The keys below a folder, which ends in `/`. */
  list(folder: string): Promise<string[]>;
  /** Removes one file, or a whole folder where the key ends in `/`. Nothing there is no error. */
  remove(key: string): Promise<void>;
}

export const UPLOAD_URL_SECONDS = 3600;
export const DAY_MS = 86_400_000;
