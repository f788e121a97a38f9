import ExternalLink from 'lucide-react-native/icons/external-link';
import { openExternal } from '@/platform/device/open-external';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/pictures/icon';
import { DATA_CREDITS, LIBRARY_CREDITS, type Credit } from './credits';
import { useTexts } from './texts';

function Credits({ title, credits }: { title: string; credits: Credit[] }) {
  const trailing = <Icon icon={ExternalLink} color="muted" size={18} />;
  return (
    <Section title={title}>
      <Card list>
        {credits.map(({ name, terms, url }) => (
          <Row
            key={name}
            role="link"
            title={name}
            subtitle={terms}
            trailing={trailing}
            onPress={() => openExternal(url)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function CreditsScreen() {
  const t = useTexts();
  return (
    <Screen title={t('credits')}>
      <Credits title={t('data')} credits={DATA_CREDITS} />
      <Credits title={t('libraries')} credits={LIBRARY_CREDITS} />
    </Screen>
  );
}
