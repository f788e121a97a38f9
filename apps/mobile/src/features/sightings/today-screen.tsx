import { hasPassed } from '@spotter/domain/sightings/timing';
import { HOUR_MS } from '@spotter/domain/time/units';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Screen } from '@/ui/layout/screen';
import { usePanelPadding } from '@/ui/map';
import { MapPanel } from '@/ui/map/map-panel';
import { MapPin } from '@/ui/map/map-pin';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { AirportSheet } from './airport-sheet';
import { DirectionChips } from './direction-chips';
import { useToday } from './queries';
import { useTexts } from './texts';
import { applyFilter, useTodayFilter } from './today-filter';
import { TodayList } from './today-list';
import { PANEL_SHARE, TodayMap } from './today-map';

const STALE_MS = 12 * HOUR_MS;

function UpdatedAt({ time, now }: { time: string; now: number }) {
  const t = useTexts();
  const format = useFormat();
  const { largeText } = useLayout();
  const when =
    now - Date.parse(time) > STALE_MS ? format.relative(time, now) : format.time(time, AIRPORT_ZONE);
  return <Chip icon={Clock} label={largeText ? when : `${t('updatedAt')} ${when}`} />;
}

/** Lies on the map, just above its credit, because the panel has no line to spare. */
function HomePlan() {
  const t = useTexts();
  const { homeAirport } = useMe();
  const { bottom } = usePanelPadding(PANEL_SHARE);
  if (!homeAirport) return null;
  return (
    <Touchable href={`/plan/${homeAirport}`} style={[styles.homePlan, { bottom: bottom + space.sm }]}>
      <MapPin icon={Sun} label={t('dayPlanOf', { airport: homeAirport })} />
    </Touchable>
  );
}

export function TodayScreen() {
  const t = useTexts();
  const now = useNow();
  const today = useToday();
  const [{ airport, direction }, setFilter] = useTodayFilter();
  const [choosing, setChoosing] = useState(false);
  const highlights = today.data?.highlights ?? [];
  const upcoming = highlights.filter((sighting) => !hasPassed(sighting, now));
  const setAirport = (chosen?: string) => setFilter({ airport: chosen });
  const clearFilter = () => setFilter({ airport: undefined, direction: undefined });

  const actions = (
    <>
      {today.data?.updatedAt && <UpdatedAt time={today.data.updatedAt} now={now} />}
      <IconButton variant="map" icon={Bell} label={t('alerts')} href="/alerts" />
    </>
  );
  const empty =
    airport || direction
      ? { text: t('nothingHere'), action: { label: t('clearFilter'), onPress: clearFilter } }
      : { text: t('nothingToday'), action: { label: t('createAlert'), href: '/alerts/new' } };

  return (
    <Screen tab over="map" width="full" scroll={false} title={t('today')} actions={actions}>
      <TodayMap
        sightings={applyFilter(upcoming, { direction })}
        airport={airport}
        onAirport={setAirport}
        now={now}
      />
      {!airport && <HomePlan />}
      <MapPanel height={PANEL_SHARE}>
        <View style={styles.filters}>
          <ChipRow>
            <DirectionChips
              value={direction}
              onChange={(chosen) => setFilter({ direction: chosen })}
              total={today.data && applyFilter(upcoming, { airport }).length}
            />
            <Chip
              icon={airport ? undefined : MapPinIcon}
              label={airport ?? t('airport')}
              selected={!!airport}
              onPress={() => setChoosing(true)}
              onRemove={airport ? () => setAirport() : undefined}
            />
          </ChipRow>
          {!!airport && (
            <ChipRow>
              <Chip icon={Sun} label={t('dayPlan')} href={`/plan/${airport}`} />
              <Chip icon={List} label={t('allFlights')} href={`/board/${airport}`} />
            </ChipRow>
          )}
        </View>
        <TodayList
          key={`${airport} ${direction}`}
          query={today}
          sightings={applyFilter(highlights, { airport, direction })}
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

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.gutter },
  homePlan: { position: 'absolute', right: space.gutter },
});
