import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AirportSheet } from '@/features/aircraft';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '@/ui/controls/touchable';
import { HStack } from '@/ui/layout/stack';
import { present } from '@/ui/overlays/dialogs';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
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
