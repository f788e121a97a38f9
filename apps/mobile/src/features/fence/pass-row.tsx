import { identityOf } from '@spotter/domain/fence/passes';
import { dotted } from '@spotter/domain/text/dotted';
import { StyleSheet } from 'react-native';
import { DoubtLine } from '@/features/sightings';
import { Touchable } from '@/ui/controls/touchable';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { LogButton } from './log-button';
import { Marks } from './marks';
import { DIRECTION_ICONS, type PassProps } from './next-card';
import { useTexts } from './texts';
import { useWords } from './words';

/** `brief` is one line, for what has only to be logged. */
export function PassRow({ scene, pass, onOpen, brief }: PassProps & { brief?: boolean }) {
  const t = useTexts();
  const words = useWords(scene);
  const { largeText } = useLayout();
  const { figure, unit } = words.countdown(pass);
  return (
    <HStack testID="pass" style={brief ? styles.brief : styles.row}>
      <Touchable onPress={onOpen} style={[styles.facts, !largeText && styles.beside]}>
        <VStack gap="none" align={largeText ? 'flex-start' : 'center'} style={!largeText && styles.countdown}>
          <Text variant={figure.length > 2 ? 'headline' : 'board'}>{figure}</Text>
          {!!unit && <Text strong>{unit}</Text>}
        </VStack>
        <VStack grow={!largeText} gap="xs">
          <HStack wrap>
            <Text variant="title" mono style={styles.name}>
              {words.name(pass)}
            </Text>
            <Icon icon={DIRECTION_ICONS[pass.direction]} />
          </HStack>
          {!brief && (
            <>
              <Text variant="headline" numberOfLines={1}>
                {dotted(identityOf(pass, scene.fence).type, words.route(pass) || t(pass.direction))}
              </Text>
              <Marks scene={scene} subject={pass} lead={words.runway(pass)} />
              <Text variant="caption" color="muted">
                {words.source(pass)}
              </Text>
              {!pass.aircraft && <DoubtLine {...pass.flight} />}
            </>
          )}
        </VStack>
      </Touchable>
      <LogButton compact scene={scene} subject={pass} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  brief: { paddingVertical: space.sm },
  facts: { flex: 1, minHeight: size.target, gap: space.sm },
  beside: { flexDirection: 'row', alignItems: 'center' },
  countdown: { minWidth: 44 },
  name: { flexShrink: 1 },
});
