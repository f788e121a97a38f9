import type { ReactNode } from 'react';
import { AircraftThumbnail, airlineName, typeName } from '@/features/aircraft';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { AircraftRow } from './aircraft-row';
import { useTexts } from './texts';

export type Grouping = 'type' | 'airline';

export const groupName = (by: Grouping, code: string, words?: string) =>
  code ? (by === 'type' ? typeName(code) : airlineName(code)) : words || useTexts.translate('unknown');

function useEmpty() {
  const t = useTexts();
  return { text: t('empty'), action: { label: t('toLogbook'), href: '/logbook' } };
}

interface ListProps {
  photographed: boolean;
  header?: ReactNode;
}

export function GroupList({ by, photographed, header }: ListProps & { by: Grouping }) {
  const t = useTexts();
  const groups = useApiQuery('GET /collection/groups', { query: { by, photographed } });
  return (
    <PagedList
      query={groups}
      header={header}
      empty={useEmpty()}
      renderItem={({ code, words, aircraft, photographed: shot, photoUrl }) => (
        <Row
          tall
          href={`/collection/group?by=${by}&code=${code}${words && `&words=${encodeURIComponent(words)}`}${photographed ? '&photographed=1' : ''}`}
          leading={<AircraftThumbnail {...{ [by]: code }} photoUrl={photoUrl} />}
          title={groupName(by, code, words)}
          subtitle={`${t('aircraft', { count: aircraft })} · ${t('photographed', { count: shot })}`}
        />
      )}
    />
  );
}

export function AircraftList({ header, ...filter }: ListProps & Partial<Record<Grouping | 'words', string>>) {
  const t = useTexts();
  const format = useFormat();
  const list = useApiPages('GET /collection/aircraft', { query: { ...filter, limit: 40 } });
  return (
    <PagedList
      query={list}
      header={header}
      empty={useEmpty()}
      renderItem={(aircraft) => (
        <AircraftRow
          aircraft={aircraft}
          detail={`${t('seenTimes', { count: aircraft.entries })} ${t('firstSeen', { date: format.date(aircraft.firstDay) })}`}
        />
      )}
    />
  );
}
