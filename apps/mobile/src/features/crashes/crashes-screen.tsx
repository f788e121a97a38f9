import type { Crash } from '@spotter/domain/crashes/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { present } from '@/ui/overlays/dialogs';
import { Sheet } from '@/ui/overlays/sheet';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

const titleOf = ({ name, message }: Crash) => (message ? `${name}: ${message}` : name);

function CrashSheet({ crash, onClose }: { crash: Crash; onClose: () => void }) {
  const t = useTexts();
  const format = useFormat();
  return (
    <Sheet title={crash.name} onClose={onClose}>
      <VStack gap="sm">
        <Text color="muted">{t('build', { build: crash.build, first: format.dateTime(crash.firstAt) })}</Text>
        <Text mono selectable variant="caption">
          {[titleOf(crash), ...crash.frames].join('\n')}
        </Text>
      </VStack>
    </Sheet>
  );
}

export function CrashesScreen() {
  const t = useTexts();
  const format = useFormat();
  const crashes = useApiQuery('GET /admin/crashes', {}, { persist: false, staleTime: 0 });
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={crashes}
        empty={{ icon: CircleCheck, text: t('none'), action: { label: t('toAdmin'), href: '/admin' } }}
        renderItem={(crash) => (
          <Row
            title={titleOf(crash)}
            subtitle={dotted(
              t(crash.platform),
              crash.screen,
              t('seen', { count: crash.count, last: format.relative(crash.lastAt) }),
            )}
            trailing={
              <Badge tone={crash.fatal ? 'danger' : 'neutral'} label={t(crash.fatal ? 'fatal' : 'minor')} />
            }
            onPress={() => present((close) => <CrashSheet crash={crash} onClose={close} />)}
          />
        )}
      />
    </Screen>
  );
}
