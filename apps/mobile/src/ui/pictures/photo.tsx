import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../theme/theme';
import { radius as radii } from '../theme/tokens';
import { Picture } from './picture';

interface PhotoProps extends Pick<ViewProps, 'style' | 'testID'> {
  uri?: string | null;
  thumbhash?: string | null;
  /** Leave it out where the photo only decorates a text. */
  alt?: string;
  /** Fills the frame when there is no photo or it fails to load. */
  fallback?: ReactNode;
  width?: number;
  height?: number;
  aspectRatio?: number;
  radius?: keyof typeof radii;
  fit?: 'cover' | 'contain';
  /** Loads before other pictures, and also while it is out of view. */
  urgent?: boolean;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** For the page's style, which draws the focus ring of a pressable photo on top of it. */
const MARKED = { dataSet: { photo: true } };

export function Photo(props: PhotoProps) {
  const {
    uri,
    thumbhash,
    alt = '',
    fallback,
    width,
    height,
    aspectRatio,
    radius,
    fit = 'cover',
    urgent,
    style,
    testID,
  } = props;
  const colors = useColors();
  const [failedUri, setFailedUri] = useState<string>();
  const shape = { width, height, aspectRatio, borderRadius: radius && radii[radius] };
  return (
    <View
      testID={testID}
      {...MARKED}
      style={[styles.frame, shape, { backgroundColor: colors.raised }, style]}
    >
      {uri && uri !== failedUri ? (
        <Picture
          uri={uri}
          thumbhash={thumbhash}
          alt={alt}
          fit={fit}
          urgent={urgent}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <View style={StyleSheet.absoluteFill}>{fallback}</View>
      )}
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
