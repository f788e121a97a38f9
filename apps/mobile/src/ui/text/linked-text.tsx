import { splitAtLinks } from '@spotter/domain/text/links';
import { Platform, StyleSheet } from 'react-native';
import { openExternal } from '@/platform/device/open-external';
import { Text, type TextProps } from './text';

const opening = (url: string) =>
  Platform.OS === 'web'
    ? ({ href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } } as object)
    : { onPress: () => openExternal(url) };

/** A member's words, in which web addresses can be opened. */
export function LinkedText({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text {...props}>
      {splitAtLinks(children).map((part, index) =>
        index % 2 ? (
          <Text key={index} role="link" color="accent" style={styles.link} {...opening(part)}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
