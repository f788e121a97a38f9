import type { Certainty, Reason } from '@spotter/domain/sightings/certainty';
import { CERTAINTY_WORDS, reasonText } from '@spotter/domain/sightings/reason-text';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/platform/language/texts';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

/** Goes below a flight's row, where a reason has the whole width. Nothing for what is confirmed. */
export function DoubtLine({
  certainty = 'confirmed',
  reason,
}: {
  certainty?: Certainty;
  reason?: Reason | null;
}) {
  const language = useLanguage();
  if (certainty === 'confirmed') return null;
  return (
    <Text variant="label" color="muted" testID="doubt" style={styles.line}>
      <Text strong color="accent">
        {CERTAINTY_WORDS[certainty][language]}
      </Text>
      {!!reason && `: ${reasonText(reason, language)}`}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { marginTop: -space.xs, paddingBottom: space.sm } });
