import type { MemberSummary } from '@spotter/domain/account/member';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text/text';
import { Photo } from './photo';

interface AvatarProps {
  member: Pick<MemberSummary, 'displayName' | 'avatarUrl'>;
  size?: number;
}

function initialsOf(name: string) {
  const words = name
    .split(/\s+/)
    .filter((word) => /^[\p{L}\p{N}]/u.test(word))
    .slice(0, 2);
  return (words.length > 0 ? words : [name]).map(([first]) => first?.toUpperCase()).join('');
}

export function Avatar({ member, size = 40 }: AvatarProps) {
  const initials = (
    <View aria-hidden style={styles.initials}>
      <Text strong maxFontSizeMultiplier={1} style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}>
        {initialsOf(member.displayName)}
      </Text>
    </View>
  );
  return <Photo uri={member.avatarUrl} width={size} height={size} radius="round" fallback={initials} />;
}

const styles = StyleSheet.create({ initials: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
