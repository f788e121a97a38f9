import type { ByteSource } from '@spotter/domain/capture/capture';
import type { DeviceFile, PutOptions } from './types';

export function bytesOf(source: DeviceFile): ByteSource {
  const blob = source as Blob;
  return {
    size: blob.size,
    read: async (start, length) => new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  };
}

/** `fetch` reports no upload progress. */
export const putFile = (source: DeviceFile, { method, url, headers, signal, onProgress }: PutOptions) =>
  new Promise<number>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve(request.status);
    request.onerror = request.onabort = () => reject(new Error('The upload broke off.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(source);
  });
