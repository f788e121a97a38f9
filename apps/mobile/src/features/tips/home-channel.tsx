import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { ChannelRow } from './channel-row';
import { useTexts } from './texts';

/** What is going on at the member's own airport, and the way to the others. */
export function HomeChannel() {
  const t = useTexts();
  const home = regionalAirport(useMe().homeAirport ?? '');
  useRefreshAfterScan('GET /channels');
  const channel = useApiQuery('GET /channels').data?.find(({ airport }) => airport === home?.code);
  return (
    <Card list>
      {home?.watched && <ChannelRow channel={channel ?? { airport: home.code }} />}
      <Row href="/channels" icon={Megaphone} title={t('channels')} subtitle={t('channelsHint')} />
    </Card>
  );
}
