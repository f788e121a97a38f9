import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { dotted } from '@spotter/domain/text/dotted';
import type { Channel } from '@spotter/domain/tips/endpoints';
import { useFormat } from '@/platform/language/format';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

/** The airport is enough, so that the row stands before its figures have loaded. */
export function ChannelRow({ channel }: { channel: Pick<Channel, 'airport'> & Partial<Channel> }) {
  const t = useTexts();
  const format = useFormat();
  const { airport, comingTips: count = 0, outNow = 0, followers = 0 } = channel;
  return (
    <Row
      href={`/channel/${airport}`}
      leading={
        <Text variant="section" mono>
          {airport}
        </Text>
      }
      title={format.city(regionalAirport(airport)?.city)}
      badge={count > 0 && <Badge tone="accent" label={`${count} ${t('comingTips', { count })}`} />}
      subtitle={dotted(
        outNow > 0 && `${outNow} ${t('outNow')}`,
        followers > 0 && `${format.number(followers)} ${t('followers', { count: followers })}`,
      )}
    />
  );
}
