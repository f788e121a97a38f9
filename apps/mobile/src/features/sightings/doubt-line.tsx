import type { Certainty, Reason } from '@spotter/domain/sightings/certainty';
import { CERTAINTY_WORDS, reasonText } from '@spotter/domain/sightings/reason-text';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/platform/language/texts';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

/** Goes below a flight's row, on the whole width. The flight's page has what is cut off. */
export function DoubtLine({
  certainty = 'confirmed',
  reason,
}: {
  certainty?: Certainty;
  reason?: Reason | null;
}) {
  const language = useLanguage();
  const { largeText } = useLayout();
  if (certainty === 'confirmed') return null;
  return (
    <Text variant="label" color="muted" testID="doubt" numberOfLines={largeText ? 3 : 1} style={styles.line}>
      <Text strong color="accent">
        {CERTAINTY_WORDS[certainty][language]}
      </Text>
      {!!reason && `: ${reasonText(reason, language)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { marginTop: -space.xs, paddingBottom: space.sm } });
