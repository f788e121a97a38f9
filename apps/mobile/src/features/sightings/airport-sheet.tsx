import { regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Row } from '@/ui/lists/row';
import { Sheet } from '@/ui/overlays/sheet';
import { useTexts } from './texts';

interface AirportSheetProps {
  highlights: ListedSighting[];
  onChoose: (airport?: string) => void;
  onClose: () => void;
}

export function AirportSheet({ highlights, onChoose, onClose }: AirportSheetProps) {
  const t = useTexts();
  const format = useFormat();
  const { homeAirport } = useMe();
  const airports = regionalAirports
    .filter(({ watched }) => watched)
    .map((airport) => ({
      ...airport,
      count: highlights.filter((each) => each.airport === airport.code).length,
    }))
    .sort(
      (a, b) =>
        Number(b.code === homeAirport) - Number(a.code === homeAirport) ||
        b.count - a.count ||
        b.size - a.size,
    );
  const choose = (airport?: string) => () => {
    onClose();
    onChoose(airport);
  };
  return (
    <Sheet title={t('airport')} onClose={onClose}>
      <View>
        <Row title={t('allAirports')} trailing={String(highlights.length)} onPress={choose()} />
        {airports.map(({ code, city, name, count }) => (
          <Row
            key={code}
            title={`${code} · ${format.city(city)}`}
            subtitle={name}
            trailing={count ? String(count) : null}
            onPress={choose(code)}
          />
        ))}
      </View>
    </Sheet>
  );
}
