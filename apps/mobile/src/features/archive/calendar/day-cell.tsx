import type { ArchiveDay } from '@spotter/domain/archive/endpoints';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size } from '@/ui/theme/tokens';
import { useTexts } from '../texts';

interface DayCellProps {
  day: string;
  entries?: ArchiveDay;
  selected: boolean;
  onPress: (day: string) => void;
}

export function DayCell({ day, entries, selected, onPress }: DayCellProps) {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const number = Number(day.slice(8));
  if (!entries) {
    return (
      <View style={styles.cell}>
        <Text mono color="muted" maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      </View>
    );
  }

  const { count, photoUrl, livery } = entries;
  const ink = selected ? 'onAccent' : livery ? 'onLivery' : 'text';
  const noPhoto = (
    <View style={styles.noPhoto}>
      <Icon icon={NotebookPen} color="muted" size={18} />
    </View>
  );
  return (
    <Touchable
      aria-label={[format.day(day), t('entries', { count }), livery && t('withLivery')]
        .filter(Boolean)
        .join(', ')}
      aria-pressed={selected}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      <View style={[styles.ring, selected && styles.selectedRing]}>
        <Photo uri={photoUrl} fallback={noPhoto} width={PHOTO} height={PHOTO} radius="round" />
        <View style={[styles.number, livery && styles.livery, selected && styles.selectedNumber]}>
          {livery && <Icon icon={Sparkles} color={ink} size={10} />}
          <Text variant="label" mono strong color={ink} maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const PHOTO = size.target - 4;

const useStyles = makeStyles((colors) => ({
  cell: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ring: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.round },
  selectedRing: { borderColor: colors.accent },
  noPhoto: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised },
  number: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    minWidth: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 4,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.bg,
    backgroundColor: colors.raised,
  },
  livery: { backgroundColor: colors.liveryFill },
  selectedNumber: { backgroundColor: colors.accent },
}));
