import type { Airport } from '@spotter/domain/aircraft/airport';
import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { useLocalSearchParams } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { usePreferences } from '@/platform/device/preferences';
import { useAwake } from '@/platform/hooks/use-awake';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/layout/screen';
import { NotFound, StateView } from '@/ui/status/state-view';
import { useScheme } from '@/ui/theme/theme';
import { FenceView } from './fence-view';
import { useFence, useSky } from './queries';
import { useTexts } from './texts';

function Switches() {
  const t = useTexts();
  const isQuiet = usePreferences(({ quietFence }) => quietFence);
  const other = useScheme() === 'dark' ? 'light' : 'dark';
  return (
    <>
      <IconButton
        icon={isQuiet ? VibrateOff : Vibrate}
        label={t(isQuiet ? 'unmute' : 'mute')}
        onPress={() => usePreferences.setState({ quietFence: !isQuiet })}
      />
      <IconButton
        icon={other === 'light' ? Sun : Moon}
        label={t(other)}
        onPress={() => usePreferences.setState({ theme: other })}
      />
    </>
  );
}

function AtTheFence({ airport, spotId }: { airport: Airport; spotId?: string }) {
  useAwake();
  useRefreshAfterScan('GET /airports/:airport/fence');
  const query = useFence(airport.code);
  const { nearby, now } = useSky(airport.code);
  const day = berlinDayOf(new Date(now));
  const entries =
    useApiPages('GET /logbook/entries', { query: { airport: airport.code, from: day, to: day } }).data ?? [];
  const spot = useApiQuery('GET /spots/:id', { params: { id: spotId ?? '' } }, { enabled: !!spotId }).data;
  return (
    <StateView query={query}>
      {(fence) => <FenceView scene={{ airport, fence, entries, now }} nearby={nearby} spot={spot} />}
    </StateView>
  );
}

/** What lands and leaves next, for somebody who stands there with a camera in the other hand. */
export function FenceScreen() {
  const t = useTexts();
  const params = useLocalSearchParams<{ airport: string; spot?: string }>();
  const code = params.airport.toUpperCase();
  const airport = regionalAirport(code);
  return (
    <Screen title={t('title', { airport: code })} width="full" scroll={false} actions={<Switches />}>
      {airport ? <AtTheFence key={code} airport={airport} spotId={params.spot} /> : <NotFound />}
    </Screen>
  );
}
