import Archive from 'lucide-react-native/icons/archive';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';
import { UsageCard } from './usage-card';

const ICONS = {
  post: Images,
  archive: Archive,
  avatar: CircleUser,
  spot: MapPin,
  forum: MessagesSquare,
  chat: MessageCircle,
};
const NEARLY_FULL = 0.9;

export function StorageScreen() {
  const t = useTexts();
  const format = useFormat();
  const storage = useApiQuery('GET /me/storage', {}, { staleTime: 0 });
  return (
    <Screen title={t('title')}>
      <StateView query={storage}>
        {({ usedBytes, quotaBytes, byPurpose }) => (
          <>
            <UsageCard
              used={usedBytes}
              total={quotaBytes}
              caption={t('free', { free: format.bytes(Math.max(0, quotaBytes - usedBytes)) })}
            />
            {usedBytes >= quotaBytes * NEARLY_FULL &&
              (usedBytes < quotaBytes ? (
                <Notice text={t('nearlyFull')} />
              ) : (
                <Notice tone="danger" text={t('full')} />
              ))}
            {byPurpose.length > 0 && (
              <Card list>
                {byPurpose.map(({ purpose, bytes, files }) => (
                  <Row
                    key={purpose}
                    icon={ICONS[purpose]}
                    title={t(purpose)}
                    subtitle={t('files', { count: files })}
                    trailing={format.bytes(bytes)}
                  />
                ))}
              </Card>
            )}
            <Text variant="caption" color="muted">
              {t('about')}
            </Text>
          </>
        )}
      </StateView>
    </Screen>
  );
}
