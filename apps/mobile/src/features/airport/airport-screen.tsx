import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { airportFeedPath, subscriptionUrl } from '@spotter/domain/sightings/feed-address';
import { hasPassed } from '@spotter/domain/sightings/timing';
import { dotted } from '@spotter/domain/text/dotted';
import { useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Rss from 'lucide-react-native/icons/rss';
import { View } from 'react-native';
import { PhotoTiles } from '@/features/posts';
import { SightingRow, useToday } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { openExternal } from '@/platform/device/open-external';
import { shareLink } from '@/platform/device/share';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { serverAddress } from '@/platform/server/server-address';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { ShareButton } from '@/ui/controls/share-button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { NotFound, StateView } from '@/ui/status/state-view';
import { useTexts } from './texts';

const SHOWN_HIGHLIGHTS = 5;

function Highlights({ airport }: { airport: string }) {
  const t = useTexts();
  const now = useNow();
  const today = useToday();
  const coming =
    today.data?.highlights.filter((each) => each.airport === airport && !hasPassed(each, now)) ?? [];
  return (
    <Section
      title={t('highlights')}
      aside={<Button variant="text" label={t('onMap')} href={`/today?airport=${airport}`} />}
    >
      <StateView
        query={today}
        isEmpty={() => coming.length === 0}
        empty={{
          compact: true,
          text: t('noHighlights'),
          action: { label: t('createAlert'), variant: 'secondary', href: `/alerts/new?airport=${airport}` },
        }}
      >
        {() => (
          <View>
            {coming.slice(0, SHOWN_HIGHLIGHTS).map((sighting) => (
              <SightingRow key={sighting.id} sighting={sighting} />
            ))}
          </View>
        )}
      </StateView>
    </Section>
  );
}

function BestPhotos({ airport }: { airport: string }) {
  const t = useTexts();
  const best = useApiQuery('GET /airports/:airport/best-photos', { params: { airport } });
  return (
    <Section title={t('best')}>
      <StateView
        query={best}
        empty={{
          compact: true,
          text: t('noBest'),
          action: { label: t('post'), variant: 'secondary', href: '/compose' },
        }}
      >
        {(posts) => <PhotoTiles posts={posts} />}
      </StateView>
    </Section>
  );
}

function Subscriptions({ airport }: { airport: string }) {
  const t = useTexts();
  const { language } = useMe();
  const calendar = subscriptionUrl(serverAddress + airportFeedPath(airport, 'ics', language));
  return (
    <Section title={t('subscribe')}>
      <Card list>
        <Row
          icon={CalendarPlus}
          title={t('calendar')}
          subtitle={t('calendarHint')}
          onPress={() => openExternal(calendar)}
        />
        <Row
          icon={Rss}
          title={t('atom')}
          subtitle={t('atomHint')}
          onPress={() => shareLink(airportFeedPath(airport, 'atom', language))}
        />
      </Card>
    </Section>
  );
}

/** What members get at the address of an airport's public page. */
export function AirportScreen() {
  const t = useTexts();
  const format = useFormat();
  const airport = regionalAirport(useLocalSearchParams<{ airport: string }>().airport.toUpperCase());
  if (!airport?.watched) {
    return (
      <Screen title={t('airport')}>
        <NotFound />
      </Screen>
    );
  }
  const { code } = airport;
  const title = dotted(code, format.city(airport.city));
  return (
    <Screen title={title} actions={<ShareButton path={`/airport/${code}`} title={title} />}>
      <Highlights airport={code} />
      <Card list>
        <Row href={`/channel/${code}`} icon={Megaphone} title={t('channel')} subtitle={t('channelHint')} />
      </Card>
      <BestPhotos airport={code} />
      <Subscriptions airport={code} />
    </Screen>
  );
}
