import { addsToLegs } from '@spotter/domain/legs/unobserved';
import { dotted } from '@spotter/domain/text/dotted';
import { daysAfter } from '@spotter/domain/time/days-after';
import { HOUR_MS } from '@spotter/domain/time/units';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { useState } from 'react';
import { View } from 'react-native';
import { entryLink, EntryRow } from '@/features/logbook';
import { SightingRow } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

interface Of {
  registration: string;
}

const SHOWN = 5;

/** Flight sources allow their rows to be kept for a week. */
export function Movements({ registration }: Of) {
  const t = useTexts();
  const format = useFormat();
  const [now] = useState(Date.now);
  // On the hour, so that the answer is found again offline.
  const from = daysAfter(now - (now % HOUR_MS), -7).toISOString();
  const query = useApiQuery('GET /sightings', { query: { registration, from, limit: 100 } });
  const legs =
    useApiQuery('GET /aircraft/:registration/history', { params: { registration } }).data?.legs ?? [];
  const all = query.data?.items ?? [];
  const coming = all.filter(({ expectedAt }) => Date.parse(expectedAt) >= now);
  const past = all
    .filter((sighting) => !coming.includes(sighting) && addsToLegs(sighting, legs))
    .slice(-SHOWN)
    .reverse();
  return (
    <>
      <Section title={t('next')}>
        <StateView query={query}>
          {() =>
            coming.length === 0 ? (
              <Text color="muted">{t('noNext')}</Text>
            ) : (
              <View>
                {coming.map((sighting) => (
                  <SightingRow key={sighting.id} sighting={sighting} />
                ))}
              </View>
            )
          }
        </StateView>
      </Section>
      {past.length > 0 && (
        <Section title={t('recent')}>
          <Card list>
            {past.map(({ id, airport, farAirport, direction, expectedAt }) => (
              <Row
                key={id}
                mono
                href={`/flight/${id}`}
                title={(direction === 'arr' ? [farAirport, airport] : [airport, farAirport])
                  .filter(Boolean)
                  .join(' → ')}
                subtitle={format.dateTime(expectedAt, AIRPORT_ZONE)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function OwnSightings({ registration }: Of) {
  const t = useTexts();
  const format = useFormat();
  const page = useApiQuery('GET /logbook/entries', { query: { registration, limit: SHOWN } }).data;
  if (!page?.items.length) return null;
  const all = (
    <Button
      compact
      variant="text"
      label={t('allInLogbook')}
      href={`/logbook?q=${encodeURIComponent(registration)}`}
    />
  );
  return (
    <Section title={t('ownSightings')} aside={page.nextCursor && all}>
      <View>
        {page.items.map((entry) => (
          <EntryRow key={entry.id} entry={entry} href={entryLink(entry)} when={format.date(entry.day)} />
        ))}
      </View>
    </Section>
  );
}

export function LiveryHistory({ registration }: Of) {
  const t = useTexts();
  const format = useFormat();
  const liveries = useApiQuery('GET /liveries', { query: { registration, show: 'all' } }).data?.items;
  if (!liveries?.length) return null;
  return (
    <Section title={t('liveryHistory')}>
      <Card list>
        {liveries.map(({ id, name, startsOn, endsOn }) => (
          <Row
            key={id}
            title={name}
            subtitle={dotted(
              startsOn && t('since', { date: format.date(startsOn) }),
              endsOn ? t('until', { date: format.date(endsOn) }) : t('current'),
            )}
          />
        ))}
      </Card>
    </Section>
  );
}
