import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { AircraftRow } from './aircraft-row';
import { FleetCard, fleetName, FleetSource } from './fleet-card';
import { useTexts } from './texts';

const LISTS = ['missing', 'seen'] as const;

export function FleetScreen() {
  const t = useTexts();
  const { airline = '', family = '' } = useLocalSearchParams<{ airline?: string; family?: string }>();
  const [list, setList] = useState<(typeof LISTS)[number]>('missing');
  const seen = list === 'seen';
  const all = useApiQuery('GET /collection/fleets').data;
  const fleet = all?.fleets.find((each) => each.airline === airline && each.family === family);
  const aircraft = useApiPages('GET /collection/fleet-aircraft', {
    query: { airline, family, seen, limit: 40 },
  });
  const alert = `/alerts/new?kind=type&value=${encodeURIComponent(family)}&airline=${airline}&newOnly=1`;
  return (
    <Screen
      title={fleetName({ airline, family }).trim() || t('fleets')}
      scroll={false}
      footer={aircraft.data && <Button icon={Bell} label={t('alertMissing')} href={alert} />}
    >
      <PagedList
        query={aircraft}
        header={
          <>
            {fleet && <FleetCard fleet={fleet} title={t('seen')} />}
            {all && <FleetSource hasTable={all.hasTable} />}
            <Segmented options={optionsOf(LISTS, t)} value={list} onChange={setList} />
          </>
        }
        empty={{
          text: t(seen ? 'fleetNoneSeen' : 'fleetNoneMissing'),
          action: { label: t('toToday'), href: '/today' },
        }}
        renderItem={(one) => <AircraftRow aircraft={one} />}
      />
    </Screen>
  );
}
