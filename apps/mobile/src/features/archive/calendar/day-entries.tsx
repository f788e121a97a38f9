import type { Entry } from '@spotter/domain/logbook/entry';
import { dotted } from '@spotter/domain/text/dotted';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { entryLink, EntryRow } from '@/features/logbook';
import { toast } from '@/platform/device/toast';
import { useMe } from '@/platform/session/me';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { HStack, VStack } from '@/ui/layout/stack';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { space } from '@/ui/theme/tokens';
import { addLocation } from '../add-location';
import { useTexts } from '../texts';

type DayLine = { id: string } & ({ photos: [Entry, Entry | undefined] } | { entry: Entry });

/** The photos come first, two to a line. */
export function dayLines(entries: readonly Entry[]): DayLine[] {
  const photos = entries.filter(({ photoUrl }) => photoUrl);
  return [
    ...photos.flatMap((photo, index): DayLine[] =>
      index % 2 ? [] : [{ id: photo.id, photos: [photo, photos[index + 1]] }],
    ),
    ...entries.filter(({ photoUrl }) => !photoUrl).map((entry) => ({ id: entry.id, entry })),
  ];
}

function AddLocation({ entry, style }: { entry: Entry } & Pick<ViewProps, 'style'>) {
  const t = useTexts();
  const { homeAirport } = useMe();
  if (entry.location) return null;
  return (
    <IconButton
      icon={MapPinPlus}
      {...(entry.photoUrl ? { variant: 'photo' } : { color: 'accent' })}
      label={t('addLocation')}
      onPress={() => addLocation([entry], homeAirport).catch(toast.error)}
      style={style}
    />
  );
}

function Tile({ entry }: { entry: Entry }) {
  const t = useTexts();
  const { registration, airport, livery, photoUrl } = entry;
  const label = dotted(registration, airport);
  return (
    <View>
      <Touchable href={entryLink(entry)} aria-label={dotted(label || t('unnamed'), livery)}>
        <Photo uri={photoUrl} aspectRatio={3 / 2} radius="thumbnail">
          {!!label && <Badge mono tone={livery ? 'livery' : 'photo'} label={label} style={styles.label} />}
        </Photo>
      </Touchable>
      <AddLocation entry={entry} style={styles.corner} />
    </View>
  );
}

export function DayEntries({ line }: { line: DayLine }) {
  if ('photos' in line) {
    return (
      <HStack style={styles.tiles}>
        {line.photos.map((entry, column) => (
          <VStack grow key={column}>
            {entry && <Tile entry={entry} />}
          </VStack>
        ))}
      </HStack>
    );
  }
  return (
    <HStack gap="none">
      <VStack grow>
        <EntryRow entry={line.entry} href={entryLink(line.entry)} />
      </VStack>
      <AddLocation entry={line.entry} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingBottom: space.sm },
  label: { position: 'absolute', left: space.xs, right: space.xs, bottom: space.xs },
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
