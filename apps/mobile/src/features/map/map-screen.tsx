import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { FocusContext, useFocusState } from './focus';
import { useTexts } from './texts';

const LAYERS = ['spots', 'places', 'friends'] as const;

export function MapScreen(layers: Record<(typeof LAYERS)[number], ReactNode>) {
  const t = useTexts();
  const { wide } = useLayout();
  const link = useLocalSearchParams<{ layer?: string; airport?: string }>();
  const layer = LAYERS.find((name) => name === link.layer) ?? 'spots';
  const focus = useFocusState(link.airport?.match(/^[a-z]{3,4}$/i)?.[0].toUpperCase());

  const switcher = (
    <View style={[styles.header, wide && styles.wide]}>
      <Text role="heading" style={styles.unseen}>
        {t('title')}
      </Text>
      <Segmented
        aria-label={t('title')}
        options={optionsOf(LAYERS, t)}
        value={layer}
        onChange={(next) => router.setParams({ layer: next })}
      />
    </View>
  );

  return (
    <Screen tab title={t('title')} over="map" header={switcher} scroll={false} width="full">
      <FocusContext value={focus}>{layers[layer]}</FocusContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: space.gutter, marginVertical: space.md },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  wide: { width: size.panel },
});
