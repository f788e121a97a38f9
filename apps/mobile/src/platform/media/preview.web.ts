import { photoBitmap, shrunk } from './pixels.web';
import type { makePreview as phonePreview } from './preview';

const VIDEO_TIMEOUT_MS = 15_000;

async function frameOf(clip: Blob, timeMs: number) {
  const video = document.createElement('video');
  video.muted = video.playsInline = true;
  video.preload = 'auto';
  video.src = URL.createObjectURL(clip);
  const failed = new Promise<never>((_, reject) => {
    video.onerror = reject;
    setTimeout(reject, VIDEO_TIMEOUT_MS);
  });
  const until = (happened: Promise<unknown>) => Promise.race([happened, failed]);
  try {
    await until(new Promise((resolve) => (video.onloadedmetadata = resolve)));
    video.currentTime = Math.min(timeMs / 1000, video.duration);
    const presented = new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    await until(new Promise((resolve) => (video.onseeked = resolve)));
    // A busy Chromium reports the seek before it has the frame. Only then is that awaited, as a hidden tab presents none.
    return await createImageBitmap(video).catch(async () => {
      await until(presented);
      return createImageBitmap(video);
    });
  } finally {
    URL.revokeObjectURL(video.src);
    video.removeAttribute('src');
    video.load();
  }
}

/** A small copy, since a browser would keep each 45 MP picture on screen fully decoded. */
export const makePreview: typeof phonePreview = async ({ file, kind, type }, { edge, timeMs }) => {
  const blob = file as Blob;
  const canvas = shrunk(await (kind === 'video' ? frameOf(blob, timeMs) : photoBitmap(blob, type)), edge);
  // Chromium encodes JPEG only when idle, which can take a second to come. Safari answers with a PNG.
  const uri = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/webp', quality: 0.85 }));
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
};
