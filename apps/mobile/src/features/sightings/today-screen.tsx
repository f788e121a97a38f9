import { hasPassed } from '@spotter/domain/sightings/timing';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/layout/screen';
import { MapPanel } from '@/ui/map/map-panel';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { AirportSheet } from './airport-sheet';
import { DirectionChips } from './direction-chips';
import { useToday } from './queries';
import { SilenceNote } from './silence-note';
import { useTexts } from './texts';
import { applyFilter, useTodayFilter } from './today-filter';
import { TodayList } from './today-list';
import { TodayMap } from './today-map';
import { TodayTools } from './today-tools';

/** For all airports the map leads. For one the list does, with room for five flights. */
const MAP_PANEL_SHARE = 0.45;
const LIST_PANEL = { height: 608, mostShare: 0.72 };

/** On a narrower phone, "Updated" would cut off the title, and with large text the time alone would. */
const ROOM_FOR_WORD = 390;

function UpdatedAt({ time, now }: { time: string; now: number }) {
  const t = useTexts();
  const format = useFormat();
  const { largeText } = useLayout();
  const isNarrow = useWindowDimensions().width < ROOM_FOR_WORD;
  if (largeText && isNarrow) return null;
  const when = format.otherDay(time, now, AIRPORT_ZONE)
    ? format.relative(time, now)
    : format.time(time, AIRPORT_ZONE);
  return <Chip icon={Clock} label={largeText || isNarrow ? when : `${t('updatedAt')} ${when}`} />;
}

export function TodayScreen() {
  const t = useTexts();
  const now = useNow();
  const today = useToday();
  const [{ airport, direction }, setFilter] = useTodayFilter();
  const [choosing, setChoosing] = useState(false);
  const highlights = today.data?.highlights ?? [];
  const upcoming = highlights.filter((sighting) => !hasPassed(sighting, now));
  const { homeAirport } = useMe();
  const elsewhere = upcoming.filter(
    (each) => each.alerted && airport === homeAirport && each.airport !== airport,
  );
  const { height } = useWindowDimensions();
  const panelShare = airport ? Math.min(LIST_PANEL.mostShare, LIST_PANEL.height / height) : MAP_PANEL_SHARE;
  const setAirport = (chosen?: string) => setFilter({ airport: chosen });
  const clearFilter = () => setFilter({ airport: undefined, direction: undefined });

  const actions = (
    <>
      {today.data?.updatedAt && <UpdatedAt time={today.data.updatedAt} now={now} />}
      <IconButton variant="map" icon={Bell} label={t('alerts')} href="/alerts" />
    </>
  );
  // Clearing the filter is offered only where that would show something.
  const empty =
    highlights.length > 0
      ? { text: t('nothingHere'), action: { label: t('clearFilter'), onPress: clearFilter } }
      : { text: t('nothingToday'), action: { label: t('createAlert'), href: '/alerts/new' } };

  return (
    <Screen tab over="map" width="full" scroll={false} title={t('today')} actions={actions}>
      <TodayMap
        sightings={applyFilter(upcoming, { airport, direction })}
        airport={airport}
        onAirport={setAirport}
        panelShare={panelShare}
        now={now}
      />
      <MapPanel height={panelShare}>
        <View style={styles.filters}>
          <TodayTools airport={airport ?? homeAirport} />
          <ChipRow>
            <Chip
              icon={airport ? undefined : MapPinIcon}
              label={airport ?? t('airport')}
              selected={!!airport}
              onPress={() => setChoosing(true)}
              onRemove={airport ? () => setAirport() : undefined}
            />
            <DirectionChips
              value={direction}
              onChange={(chosen) => setFilter({ direction: chosen })}
              total={today.data && applyFilter(upcoming, { airport }).length}
            />
          </ChipRow>
          <SilenceNote />
        </View>
        <TodayList
          key={`${airport} ${direction}`}
          query={today}
          sightings={applyFilter(highlights, { airport, direction })}
          elsewhere={applyFilter(elsewhere, { direction })}
          empty={{ ...empty, compact: true }}
          now={now}
        />
      </MapPanel>
      {choosing && (
        <AirportSheet highlights={upcoming} onChoose={setAirport} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.gutter } });
