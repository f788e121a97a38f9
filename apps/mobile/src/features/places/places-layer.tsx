import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import {
  PLACE_CATEGORIES,
  type Place,
  type PlaceCategory,
  type PlaceSource,
} from '@spotter/domain/places/place';
import { dotted } from '@spotter/domain/text/dotted';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AirportHeading, LayerMap, PanelList, PanelSkeleton, useMapFocus } from '@/features/map';
import { useFormat } from '@/platform/language/format';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Row } from '@/ui/lists/row';
import { MapPin } from '@/ui/map/map-pin';
import { Notice } from '@/ui/status/notice';
import { EmptyState, StateView } from '@/ui/status/state-view';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { PlaceDetails } from './place-details';
import { CATEGORY_ICONS, usePlaceWords } from './place-words';
import { useTexts } from './texts';
import { usePlaces } from './use-places';

/** Without the credit that stands beside their data. */
const SHORT_NAMES: Partial<Record<PlaceSource, string>> = {
  osm: 'OpenStreetMap',
  tankerkoenig: 'Tankerkönig',
};

const headlinePrice = ({ fuel }: Place) =>
  fuel?.prices.find((price) => price.fuel === 'e10') ?? fuel?.prices[0];

export function PlacesLayer() {
  const t = useTexts();
  const format = useFormat();
  const words = usePlaceWords();
  const { sidePanel } = useLayout();
  const { airport, fix, showAtAirport } = useMapFocus();
  const [categories, setCategories] = useState<PlaceCategory[]>([]);
  const [selectedId, setSelectedId] = useState<string>();
  const { stored, places } = usePlaces(airport, categories);
  const selected = places.find(({ id }) => id === selectedId);
  const origin = fix ?? regionalAirport(airport);
  const byDistance = places
    .map((place) => ({ ...place, metres: distanceMetres(origin ?? place, place) }))
    .sort((a, b) => a.metres - b.metres);

  const toggle = (category: PlaceCategory) =>
    setCategories(
      categories.includes(category)
        ? categories.filter((other) => other !== category)
        : [...categories, category],
    );

  function open(place: Place) {
    setSelectedId(place.id);
    showAtAirport(airport, place);
  }

  function summary(place: Place) {
    const price = headlinePrice(place);
    const cost =
      price && place.fuel
        ? `${t(price.fuel)} ${words.money(price.amount, place.fuel.currency, 3)}`
        : words.cost(place);
    return dotted(words.opening(place), cost);
  }

  const silence = (sources: PlaceSource[]) =>
    t('failing', { sources: sources.map((source) => SHORT_NAMES[source] ?? t(source)).join(', ') });

  const emptyAction =
    categories.length > 0
      ? { label: t('showAll'), onPress: () => setCategories([]) }
      : { label: t('retry'), onPress: () => stored.refetch() };

  const list = (
    <>
      <AirportHeading />
      <View style={styles.gutter}>
        <ChipRow wrap={sidePanel}>
          {PLACE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              icon={CATEGORY_ICONS[category]}
              label={t(category)}
              selected={categories.includes(category)}
              onPress={() => toggle(category)}
            />
          ))}
        </ChipRow>
      </View>
      <StateView query={stored} skeleton={<PanelSkeleton />}>
        {({ items, loading, failing }) => (
          <PanelList
            data={byDistance}
            ListHeaderComponent={
              failing.length > 0 && items.length > 0 ? (
                <Notice compact text={`${silence(failing)} ${t('lastKnown')}`} />
              ) : undefined
            }
            ListEmptyComponent={
              loading ? (
                <Notice text={t('loading')} />
              ) : (
                <EmptyState
                  icon={MapPinIcon}
                  text={failing.length > 0 && items.length === 0 ? silence(failing) : t('empty')}
                  action={emptyAction}
                />
              )
            }
            renderItem={({ item }) => (
              <Row
                icon={CATEGORY_ICONS[item.category]}
                title={words.name(item)}
                subtitle={summary(item)}
                trailing={fix ? format.distance(item.metres) : undefined}
                onPress={() => open(item)}
              />
            )}
          />
        )}
      </StateView>
    </>
  );

  return (
    <LayerMap
      label={t('map')}
      pins={places}
      selectedId={selectedId}
      pinLabel={words.name}
      renderPin={(place) => {
        const price = headlinePrice(place);
        return (
          <MapPin
            icon={CATEGORY_ICONS[place.category]}
            label={price && format.number(price.amount, 3)}
            tone={place.id === selectedId ? 'selected' : 'neutral'}
          />
        );
      }}
      renderCluster={({ count }) => <MapPin label={String(count)} />}
      onPinPress={open}
      onPress={() => setSelectedId(undefined)}
    >
      {selected ? (
        <PlaceDetails key={selected.id} place={selected} onClose={() => setSelectedId(undefined)} />
      ) : (
        list
      )}
    </LayerMap>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: space.gutter } });
