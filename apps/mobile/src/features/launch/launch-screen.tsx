import type { LaunchItem } from '@spotter/domain/launch/endpoints';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Moon from 'lucide-react-native/icons/moon';
import Radar from 'lucide-react-native/icons/radar';
import Scale from 'lucide-react-native/icons/scale';
import { useApiQuery } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Icon, type IconType } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

/** What has no screen is a setting of the server. */
const ITEMS: Record<LaunchItem['name'], { icon: IconType; href?: string }> = {
  flights: { icon: Radar, href: '/admin/flights' },
  timetable: { icon: CalendarClock },
  spots: { icon: MapPinned, href: '/admin/spots' },
  posts: { icon: Camera, href: '/compose' },
  mail: { icon: Mail },
  legal: { icon: Scale },
  lounge: { icon: Moon, href: '/admin/lounge' },
};
const MOST_NAMED = 8;

const useChecklist = () =>
  useApiQuery('GET /admin/launch', {}, { staleTime: 0, enabled: useMe().role === 'admin' });

export function OpenItemsBadge() {
  const t = useTexts();
  const count = useChecklist().data?.filter(({ done }) => !done).length;
  return count ? <Badge tone="accent" label={t('open', { count })} /> : null;
}

function Checklist({ items }: { items: LaunchItem[] }) {
  const t = useTexts();
  const [open, done] = [items.filter((item) => !item.done), items.filter((item) => item.done)];
  const hint = ({ name, missing }: LaunchItem) => {
    const names = missing.slice(0, MOST_NAMED).join(', ') + (missing.length > MOST_NAMED ? ' …' : '');
    return [t(`${name}Hint`), names && t('missing', { names })].filter(Boolean).join('\n');
  };
  return (
    <>
      <Text color="muted">{t(open.length > 0 ? 'intro' : 'allDone')}</Text>
      {open.length > 0 && (
        <Card list>
          {open.map((item) => (
            <Row key={item.name} {...ITEMS[item.name]} title={t(item.name)} subtitle={hint(item)} />
          ))}
        </Card>
      )}
      {done.length > 0 && (
        <Section title={t('done')}>
          <Card list>
            {done.map(({ name }) => (
              <Row
                key={name}
                icon={ITEMS[name].icon}
                title={t(name)}
                trailing={<Icon icon={Check} color="accent" />}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function LaunchScreen() {
  const t = useTexts();
  const query = useChecklist();
  return (
    <Screen onlyText title={t('title')} onRefresh={query.refetch}>
      <StateView query={query}>{(items) => <Checklist items={items} />}</StateView>
    </Screen>
  );
}
