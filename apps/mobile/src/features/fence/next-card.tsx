import { identityOf, type Pass } from '@spotter/domain/fence/passes';
import { dotted } from '@spotter/domain/text/dotted';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { StyleSheet } from 'react-native';
import { aircraftLine } from '@/features/aircraft';
import { DoubtLine } from '@/features/sightings';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { LogButton } from './log-button';
import { Marks } from './marks';
import type { Scene } from './scene';
import { useTexts } from './texts';
import { useWords } from './words';

export const DIRECTION_ICONS = { arr: PlaneLanding, dep: PlaneTakeoff };

export interface PassProps {
  scene: Scene;
  pass: Pass;
  onOpen: () => void;
}

/** What comes next, to be read at arm's length. */
export function NextCard({ scene, pass, onOpen }: PassProps) {
  const t = useTexts();
  const words = useWords(scene);
  const identity = identityOf(pass, scene.fence);
  const { figure, unit } = words.countdown(pass);
  return (
    <Card>
      <Touchable testID="next-pass" onPress={onOpen} style={styles.facts}>
        <HStack>
          <Icon icon={DIRECTION_ICONS[pass.direction]} size={26} />
          <Text variant="section" style={styles.shrink}>
            {dotted(t(pass.direction), words.runway(pass))}
          </Text>
        </HStack>
        <HStack wrap justify="space-between" align="baseline">
          <Text variant="board" style={[styles.name, styles.shrink]} maxFontSizeMultiplier={1.2}>
            {words.name(pass)}
          </Text>
          <HStack gap="xs" align="baseline">
            <Text
              variant="board"
              style={figure.length > 2 ? styles.name : styles.figure}
              maxFontSizeMultiplier={1.2}
            >
              {figure}
            </Text>
            {!!unit && <Text variant="headline">{unit}</Text>}
          </HStack>
        </HStack>
        <VStack gap="none">
          <Text variant="section">{dotted(words.route(pass), identity.flightNo ?? identity.callsign)}</Text>
          <Text variant="headline">{aircraftLine(identity)}</Text>
        </VStack>
        <Marks scene={scene} subject={pass} />
        <Text color="muted">{words.source(pass)}</Text>
        {!pass.aircraft && <DoubtLine {...pass.flight} />}
      </Touchable>
      <LogButton scene={scene} subject={pass} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  name: { fontSize: 40, lineHeight: 48 },
  figure: { fontSize: 64, lineHeight: 68 },
  shrink: { flexShrink: 1 },
});
