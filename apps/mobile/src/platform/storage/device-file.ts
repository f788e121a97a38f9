import type { ByteSource } from '@spotter/domain/capture/capture';
import { File, FileMode } from 'expo-file-system';
import type { DeviceFile, PutOptions } from './types';

export function bytesOf(source: DeviceFile): ByteSource {
  const file = new File(source as string);
  return {
    size: file.size,
    // `File.slice` would read the whole file first.
    async read(start, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(Math.min(length, file.size - start));
      } finally {
        handle.close();
      }
    },
  };
}

/** Streams from disk, and resolves with the HTTP status. */
export async function putFile(source: DeviceFile, { method, url, headers, signal, onProgress }: PutOptions) {
  const { status } = await new File(source as string).upload(url, {
    httpMethod: method,
    headers,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
  return status;
}
