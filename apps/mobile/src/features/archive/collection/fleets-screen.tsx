import { useApiQuery } from '@/platform/data/queries';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { FleetCard, fleetLink, FleetSource } from './fleet-card';
import { useTexts } from './texts';

export function FleetsScreen() {
  const t = useTexts();
  const query = useApiQuery('GET /collection/fleets');
  return (
    <Screen title={t('fleets')} scroll={false}>
      <PagedList
        query={{ ...query, data: query.data?.fleets }}
        separator="gap"
        header={query.data && <FleetSource hasTable={query.data.hasTable} />}
        empty={{ text: t('noFleets'), action: { label: t('toLogbook'), href: '/logbook' } }}
        renderItem={(fleet) => <FleetCard fleet={fleet} href={fleetLink(fleet)} />}
      />
    </Screen>
  );
}
