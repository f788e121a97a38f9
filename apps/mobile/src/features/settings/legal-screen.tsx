import { Redirect, useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useApiQuery } from '@/platform/data/queries';
import { openExternal } from '@/platform/device/open-external';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { EmptyState, StateView } from '@/ui/status/state-view';
import { LinkedText } from '@/ui/text/linked-text';
import { useLegalTexts } from './legal-texts';

const PAGES = ['imprint', 'privacy', 'terms'] as const;

function LegalPage({ page }: { page: (typeof PAGES)[number] }) {
  const t = useLegalTexts();
  const query = useApiQuery('GET /legal/:page', { params: { page } });
  return (
    <Screen title={t(page)} width="form">
      <StateView query={query}>
        {({ text, url }) =>
          url ? (
            <EmptyState
              icon={ExternalLink}
              text={t('elsewhere')}
              action={{ label: t('open'), onPress: () => openExternal(url) }}
            />
          ) : (
            <>
              {!text && <Notice text={t('unset')} />}
              <LinkedText selectable>{text ?? t(`${page}Default`)}</LinkedText>
            </>
          )
        }
      </StateView>
    </Screen>
  );
}

export function LegalScreen() {
  const params = useLocalSearchParams();
  const page = PAGES.find((name) => name === params.page);
  return page ? <LegalPage page={page} /> : <Redirect href="/legal/imprint" />;
}
