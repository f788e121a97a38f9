import { File, Paths } from 'expo-file-system';
import { bytesOf, putFile } from './device-file';
import { fileStore } from './file-store';

test("a kept clip outlives the picker's cache with its extension, and is read in parts", async () => {
  const picked = new File(Paths.cache, 'clip.mov');
  await picked.write(new Uint8Array([1, 2, 3, 4]));
  await fileStore.keep('clip', picked.uri);
  picked.delete();

  const kept = (await fileStore.open('clip'))!;
  expect(kept).toMatch(/\.mov$/);
  expect([...(await bytesOf(kept).read(2, 100))]).toEqual([3, 4]);
  const rest = (await fileStore.open('clip', 1))!;
  expect([...(await bytesOf(rest).read(0, 100))]).toEqual([2, 3, 4]);
  await fileStore.drop('clip');
  expect(new File(rest).exists).toBe(false);
  expect(await fileStore.open('clip')).toBeNull();
});

test('a file is PUT from disk with the signed headers', async () => {
  await fileStore.keep('edit', new Uint8Array(10));
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_, options) => {
    options?.onProgress?.({ bytesSent: 4, totalBytes: 10 });
    return { status: 403, body: '', headers: {} };
  });
  const put = {
    method: 'PUT',
    url: 'https://storage.example/key',
    headers: { 'content-type': 'x' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  expect(await putFile((await fileStore.open('edit'))!, put)).toBe(403);
  expect(upload).toHaveBeenCalledWith(
    put.url,
    expect.objectContaining({ httpMethod: 'PUT', headers: put.headers }),
  );
  expect(put.onProgress).toHaveBeenCalledWith(4);
});
