/** A `file://` address on phones, a Blob on the web. Only the platform's twins look inside. */
export type DeviceFile = string | Blob;

/** A file that the file store holds across restarts. */
export interface KeptFile {
  id: string;
  bytes: number;
}

export interface PutOptions {
  method: 'PUT' | 'PATCH';
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

export interface RecordStore<Entry> {
  all(): Promise<Entry[]>;
  put(entry: Entry): Promise<void>;
  remove(id: string): Promise<void>;
}
