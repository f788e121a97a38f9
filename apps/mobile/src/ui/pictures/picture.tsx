import { cacheKeyOf } from '@spotter/domain/attachments/files';
import { Image } from 'expo-image';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureProps } from './picture-props';
import { PictureShown } from './picture-shown';

/** Fills its parent. Screens use `Photo`. */
export function Picture({ uri, thumbhash, alt, fit, urgent, onError }: PictureProps) {
  return (
    <Image
      source={{ uri, cacheKey: cacheKeyOf(uri) }}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={fit}
      contentFit={fit}
      priority={urgent ? 'high' : 'normal'}
      recyclingKey={cacheKeyOf(uri)}
      accessibilityLabel={alt}
      onDisplay={use(PictureShown)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
