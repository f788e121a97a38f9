import type { AircraftHistory as History } from '@spotter/domain/legs/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

const SHOWN = 5;

function Airports({ airports }: Pick<History, 'airports'>) {
  const t = useTexts();
  const format = useFormat();
  const { homeAirport } = useMe();
  const [showsAll, setShowsAll] = useState(false);
  const homeFirst = [...airports].sort(
    (a, b) => Number(b.airport === homeAirport) - Number(a.airport === homeAirport),
  );
  return (
    <Section title={t('airports')}>
      <Card list>
        {homeFirst.slice(0, showsAll ? undefined : SHOWN).map(({ airport, city, visits, lastAt }) => (
          <Row
            key={airport}
            title={dotted(airport, format.city(city))}
            subtitle={t('last', { day: format.date(lastAt, AIRPORT_ZONE) })}
            trailing={<Text color="muted">{t('visits', { count: visits })}</Text>}
          />
        ))}
      </Card>
      {!showsAll && airports.length > SHOWN && (
        <Button
          compact
          variant="text"
          label={t('showAll', { count: airports.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

function LegRow({ leg }: { leg: History['legs'][number] }) {
  const t = useTexts();
  const format = useFormat();
  const { from, to, takeOff, landing, flightNo, callsign } = leg;
  const runway = landing ? leg.landingRunway : leg.takeOffRunway;
  const time = format.dateTime(landing ?? takeOff ?? '', AIRPORT_ZONE);
  return (
    <Row
      mono
      title={`${from ?? '?'} → ${to ?? '?'}`}
      subtitle={dotted(
        t(landing ? 'landed' : runway ? 'left' : 'leftAbout', { time }),
        runway && t('runway', { name: runway }),
      )}
      trailing={
        <Text mono color="muted">
          {flightNo ?? callsign}
        </Text>
      }
    />
  );
}

/** What the community's own observations say of an aircraft. Without any, it takes no room. */
export function AircraftHistory({ registration }: { registration: string }) {
  const t = useTexts();
  const { data } = useApiQuery('GET /aircraft/:registration/history', { params: { registration } });
  if (!data?.legs.length) return null;
  return (
    <>
      {data.airports.length > 0 && <Airports airports={data.airports} />}
      <Section title={t('legs')}>
        <Card list>
          {data.legs.map((leg) => (
            <LegRow key={leg.takeOff ?? leg.landing} leg={leg} />
          ))}
        </Card>
      </Section>
    </>
  );
}
