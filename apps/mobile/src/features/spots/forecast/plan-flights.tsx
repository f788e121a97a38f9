import type { Advice } from '@spotter/domain/spots/forecast/advice';
import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import { dotted } from '@spotter/domain/text/dotted';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import Wind from 'lucide-react-native/icons/wind';
import { ForesightNote, SightingRow } from '@/features/sightings';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { SpotRow } from './spot-row';
import { useTexts } from './texts';

function Standpoint({ runway: { basis, names }, spots: [best] }: Advice) {
  const t = useTexts();
  if (best)
    return (
      <SpotRow spot={best.spot} reason={dotted(t('runwayShort', { name: best.runway }), t(best.light))} />
    );
  const known = basis === 'observed' || basis === 'wind' || basis === 'preference' || basis === 'timetable';
  return (
    <Row
      icon={Wind}
      title={known ? t('runwayShort', { name: names[0] }) : t('runwayUnknown')}
      subtitle={t(known ? 'noSpot' : basis)}
    />
  );
}

export function PlanFlights({ plan }: { plan: DayPlan }) {
  const t = useTexts();
  const format = useFormat();
  const { airport, day, timeZone, entries, flightsKnownUntil: until } = plan;
  const isKnown = until !== null && berlinDayOf(until) > day;

  function reach() {
    if (isKnown) return entries.length === 0 && t('noHighlights');
    if (until) return t('knownUntil', { time: format.dateTime(until, timeZone) });
    return entries.length === 0 && t('noFlightsYet');
  }
  const note = reach();

  return (
    <Section title={t('highlights')}>
      {entries.map(({ sighting, advice }) => (
        <Card list key={sighting.id}>
          <SightingRow sighting={sighting} />
          {/* The plan says once, above its spots, that the weather is not known. */}
          {advice.runway.basis !== 'no_weather' && <Standpoint {...advice} />}
        </Card>
      ))}
      {!!note && <Text color="muted">{note}</Text>}
      <ForesightNote />
      <Button
        variant="secondary"
        label={t(isKnown ? 'toBoard' : 'setAlert')}
        href={isKnown ? `/board/${airport}` : `/alerts/new?airport=${airport}`}
      />
    </Section>
  );
}
