import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AirportSheet } from '@/features/aircraft';
import { useFormat } from '@/platform/format';
import { present } from '@/ui/dialogs';
import { Icon } from '@/ui/icon';
import { HStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/theme';
import { size, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useMapFocus } from './layer-map';
import { useTexts } from './texts';

/** The first line of a layer's panel: the airport, which a press changes, and the layer's own button. */
export function AirportHeading({ children }: { children?: ReactNode }) {
  const t = useTexts();
  const { airport, showAirport } = useMapFocus();
  const { largeText } = useLayout();
  const city = useFormat().city(regionalAirport(airport)?.city);
  const choose = () =>
    present((close) => <AirportSheet title={t('airport')} onChoose={showAirport} onClose={close} />);
  return (
    <HStack wrap={largeText} justify="space-between" style={styles.line}>
      <Touchable
        aria-label={t('changeAirport', { airport: city ? `${city} ${airport}` : airport })}
        onPress={choose}
        style={styles.airport}
      >
        <Text variant="section" numberOfLines={1} style={styles.city}>
          {!!city && `${city} `}
          <Text variant="headline" mono color="muted">
            {airport}
          </Text>
        </Text>
        <Icon icon={ChevronDown} color="muted" size={18} />
      </Touchable>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.gutter },
  airport: { minHeight: size.target, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  city: { flexShrink: 1 },
});
