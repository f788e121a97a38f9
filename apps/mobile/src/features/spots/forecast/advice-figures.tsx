import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import type { Advice } from '@spotter/domain/spots/forecast/advice';
import { useFormat } from '@/platform/language/format';
import { VStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { useFontScale } from '@/ui/theme/font-scale';
import { useTexts } from './texts';

export const degrees = (value: number) => `${String(value).padStart(3, '0')}°`;

function Figure({ label, value, note }: { label: string; value?: string; note?: string }) {
  return (
    <VStack gap="none">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text color={value ? 'muted' : 'text'}>
        {!!value && (
          <Text variant="headline" mono color="text">
            {value}{' '}
          </Text>
        )}
        {note}
      </Text>
    </VStack>
  );
}

function WindFigure({ weather }: Pick<Advice, 'weather'>) {
  const t = useTexts();
  if (!weather) return <Figure label={t('wind')} note={t('unknown')} />;
  const { direction, knots } = weather.wind;
  const source = weather.source === 'model' ? 'MET Norway' : weather.source.toUpperCase();
  const label = weather.simulated ? t('wind') : t('windFrom', { source });
  if (direction !== null) return <Figure label={label} value={degrees(direction)} note={`${knots} kt`} />;
  return <Figure label={label} note={knots === 0 ? t('windCalm') : `${t('windVariable')}, ${knots} kt`} />;
}

export function AdviceFigures({
  advice: { runway, weather, sun },
  sighting,
}: {
  advice: Advice;
  sighting: Sighting;
}) {
  const fontScale = useFontScale();
  const t = useTexts();
  const format = useFormat();
  const [main, ...others] = runway.names;
  const runwayNote = others.length > 0 ? t('or', { names: others.join(', ') }) : t(sighting.direction);
  const sunLabel = t('sunAt', {
    time: format.time(sighting.expectedAt, regionalAirport(sighting.airport)?.timeZone),
  });
  return (
    <VStack gap="sm" style={{ flexGrow: 1, flexBasis: 110 * fontScale }}>
      <Figure label={t('runway')} value={main} note={main ? runwayNote : t('unknown')} />
      <WindFigure weather={weather} />
      {sun.altitude >= 0 ? (
        <Figure
          label={sunLabel}
          value={degrees(sun.azimuth)}
          note={t('sunHigh', { degrees: Math.round(sun.altitude) })}
        />
      ) : (
        <Figure label={sunLabel} note={t('sunDown')} />
      )}
    </VStack>
  );
}
