import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '@/platform/session/me';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { HStack, VStack } from '@/ui/layout/stack';
import { Avatar } from '@/ui/pictures/avatar';
import { Text } from '@/ui/text/text';
import { radius, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

/** `figures` is text for the line below the name, before the home airport. */
export function ProfileHeader({ figures }: { figures?: ReactNode }) {
  const t = useTexts();
  const me = useMe();
  return (
    <HStack style={styles.header}>
      <Touchable href="/settings/profile" accessibilityHint={t('editProfile')} style={styles.member}>
        <Avatar member={me} size={56} />
        <VStack grow gap="none">
          <Text variant="section" role="heading" numberOfLines={1}>
            {me.displayName}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {figures ?? t('editProfile')}
            {me.homeAirport && ' · '}
            <Text mono strong color="text">
              {me.homeAirport}
            </Text>
          </Text>
        </VStack>
      </Touchable>
      <IconButton icon={Settings} label={t('settings')} href="/settings" />
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm, paddingLeft: space.gutter, paddingRight: 6 },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.button },
});
