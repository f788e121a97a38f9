import { ActivityIndicator, Platform } from 'react-native';
import { defineTexts } from '@/platform/language/texts';
import { Touchable } from '../controls/touchable';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { makeStyles, useColors, useLayout } from '../theme/theme';
import { radius, space } from '../theme/tokens';

export const useDropTexts = defineTexts('drop-zone', {
  de: {
    hint: 'Du kannst Dateien auch hierher ziehen oder einfügen.',
    drop: 'Zum Hinzufügen loslassen',
    reading: 'Wird gelesen',
  },
  en: { hint: 'You can also drag files here or paste them.', drop: 'Drop to add', reading: 'Reading' },
});

interface DropZoneProps {
  icon: IconType;
  label: string;
  hint: string;
  isReading?: boolean;
  /** From `useDroppedFiles`. */
  isHovered: boolean;
  onPress: () => unknown;
}

/** Where a screen begins with the member's files. */
export function DropZone({ icon, label, hint, isReading, isHovered, onPress }: DropZoneProps) {
  const t = useDropTexts();
  const styles = useStyles();
  const colors = useColors();
  const { wide } = useLayout();
  return (
    <Touchable onPress={onPress} style={[styles.zone, isHovered && styles.hovered]}>
      {isReading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={icon} color="accent" size={36} />
      )}
      <Text variant="headline" center>
        {isReading ? t('reading') : isHovered ? t('drop') : label}
      </Text>
      <Text variant="caption" color="muted" center>
        {hint}
        {Platform.OS === 'web' && wide && `\n${t('hint')}`}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  zone: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  hovered: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
