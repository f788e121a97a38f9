import { identityOf, type Subject } from '@spotter/domain/fence/passes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { HStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import type { Scene } from './scene';
import { useTexts } from './texts';
import { useWords } from './words';

/** Why to raise the camera. Larger and stronger than a badge, which the sun washes out. */
export function Marks({ scene, subject, lead }: { scene: Scene; subject: Subject; lead?: string }) {
  const t = useTexts();
  const styles = useStyles();
  const why = useWords(scene).why(subject);
  const { livery, registration, isNew } = identityOf(subject, scene.fence);
  const isStillNew = isNew && scene.entries.every((entry) => entry.registration !== registration);
  if (!lead && !livery && !isStillNew && why.length === 0) return null;
  return (
    <HStack wrap gap="xs">
      {!!lead && (
        <Text strong style={styles.lead}>
          {lead}
        </Text>
      )}
      {!!livery && (
        <View style={[styles.mark, styles.livery]}>
          <Icon icon={Sparkles} color="onLivery" size={16} />
          <Text strong color="onLivery" numberOfLines={1} style={styles.label}>
            {livery}
          </Text>
        </View>
      )}
      {why.map((reason) => (
        <View key={reason} style={[styles.mark, styles.reason]}>
          <Text strong color="bg" style={styles.label}>
            {reason}
          </Text>
        </View>
      ))}
      {isStillNew && (
        <View style={[styles.mark, styles.isNew]}>
          <Text strong color="accent" style={styles.label}>
            {t('newForMe')}
          </Text>
        </View>
      )}
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  lead: { flexShrink: 1, marginRight: space.xs },
  livery: { backgroundColor: colors.liveryFill },
  reason: { backgroundColor: colors.text },
  isNew: { backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
