import { cacheKeyOf } from '@spotter/domain/attachments/files';
import { thumbHashToDataURL } from 'thumbhash';
import type { PictureProps } from './picture-props';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', color: 'transparent' } as const;

/** Decoding a thumbhash takes milliseconds, so a picture that comes from the cache goes without. */
const BLUR_AFTER_MS = 50;

function blurIfSlow(image: HTMLImageElement | null, thumbhash: PictureProps['thumbhash']) {
  if (!image || !thumbhash) return undefined;
  const timer = setTimeout(() => {
    if (image.complete) return;
    const blur = thumbHashToDataURL(Uint8Array.from(atob(thumbhash), (letter) => letter.charCodeAt(0)));
    image.style.background = `url(${blur}) center / ${image.style.objectFit} no-repeat`;
  }, BLUR_AFTER_MS);
  return () => clearTimeout(timer);
}

/** A plain element: expo-image renders three times and waits for a frame before it asks for the file. */
export function Picture({ uri, thumbhash, alt, fit, urgent, onError }: PictureProps) {
  return (
    <img
      key={cacheKeyOf(uri)}
      ref={(image) => blurIfSlow(image, thumbhash)}
      src={uri}
      alt={alt}
      loading={urgent ? 'eager' : 'lazy'}
      fetchPriority={urgent ? 'high' : 'auto'}
      onLoad={({ currentTarget }) => currentTarget.style.removeProperty('background')}
      onError={onError}
      style={{ ...FILL, objectFit: fit }}
    />
  );
}
