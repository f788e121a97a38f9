import { Redirect, useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { openExternal } from '@/platform/open-external';
import { useApiQuery } from '@/platform/queries';
import { LinkedText } from '@/ui/linked-text';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { EmptyState, StateView } from '@/ui/state-view';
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
