import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import { isComing } from '@spotter/domain/sightings/timing';
import type { Advice, RankedSpot } from '@spotter/domain/spots/forecast/advice';
import { dotted } from '@spotter/domain/text/dotted';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '@/platform/data/queries';
import { openDirections } from '@/platform/device/open-external';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { Card, Divider } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { Skeleton } from '@/ui/status/skeleton';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';
import { useViewpointsArriving } from '../queries';
import { focalRange, Rating } from '../spot-facts';
import { AdviceFigures } from './advice-figures';
import { Dial } from './dial';
import { useLitSideText } from './lit-side';
import { useTexts } from './texts';

const useIsAhead = (sighting: Sighting) => isComing(sighting, useNow());

function useAdvice(sighting: Sighting) {
  const advice = useApiQuery(
    'GET /airports/:airport/advice',
    {
      params: { airport: sighting.airport },
      query: { direction: sighting.direction, at: sighting.expectedAt },
    },
    { enabled: useIsAhead(sighting) },
  );
  useViewpointsArriving(sighting.airport, advice);
  return advice;
}

function Suggestion({ ranked, sighting, best }: { ranked: RankedSpot; sighting: Sighting; best: boolean }) {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const { spot, light, view, runway, metres } = ranked;
  const range = focalRange(spot);
  const sight = t(view === 'listed' ? `listed_${sighting.direction}` : 'nearby', {
    runway,
    distance: format.distance(metres),
  });
  const reason = [`${t(light)}, ${sight}`, range && t('lens', { range }), spot.ladder && t('ladder')];
  return (
    <Touchable href={`/spot/${spot.id}`}>
      <VStack gap="sm">
        <HStack gap="md">
          <View style={[styles.token, best && styles.best]}>
            <Icon icon={Camera} size={20} color={best ? 'onAccent' : 'text'} />
          </View>
          <VStack grow gap="none">
            {(best || spot.unconfirmed) && (
              <Text variant="caption" color="muted">
                {dotted(best && t('bestSpot'), spot.unconfirmed && t('unconfirmed'))}
              </Text>
            )}
            <Text variant="headline">{spot.name}</Text>
          </VStack>
          <Rating spot={spot} />
          <Icon icon={ChevronRight} color="muted" size={18} />
        </HStack>
        <Text color="muted">{reason.filter(Boolean).join(' ')}</Text>
      </VStack>
    </Touchable>
  );
}

function Forecast({ advice, sighting }: { advice: Advice; sighting: Sighting }) {
  const t = useTexts();
  const litSideText = useLitSideText();
  const [showsAll, setShowsAll] = useState(false);
  const {
    runway: { basis, uncertain, names },
    spots,
  } = advice;
  const remark = basis === 'wind' || basis === 'preference' ? undefined : t(basis);
  const remarks = [
    remark,
    uncertain && names.length > 0 && t(basis === 'observed' ? 'observedEarlier' : 'uncertain'),
    names.length > 0 && spots.length === 0 && t('noSpot'),
    spots.length === 0 && litSideText(advice.litSide),
  ].filter(Boolean);
  return (
    <VStack>
      <HStack gap="lg" wrap>
        <Dial advice={advice} direction={sighting.direction} />
        <AdviceFigures advice={advice} sighting={sighting} />
      </HStack>
      {remarks.length > 0 && <Text color="muted">{remarks.join(' ')}</Text>}
      {spots.slice(0, showsAll ? undefined : 1).map((ranked, rank) => (
        <VStack key={ranked.spot.id}>
          <Divider />
          <Suggestion ranked={ranked} sighting={sighting} best={rank === 0} />
        </VStack>
      ))}
      <HStack justify="space-between" wrap>
        {!showsAll && spots.length > 1 ? (
          <Button
            compact
            variant="text"
            label={t('otherSpots', { count: spots.length - 1 })}
            onPress={() => setShowsAll(true)}
          />
        ) : (
          <Button
            compact
            variant="text"
            label={t('toMap')}
            href={`/map?layer=spots&airport=${sighting.airport}`}
          />
        )}
        <Button
          compact
          variant="text"
          label={t('plan')}
          href={`/plan/${sighting.airport}?day=${berlinDayOf(sighting.expectedAt)}`}
        />
      </HStack>
    </VStack>
  );
}

export function WhereToStand({ sighting }: { sighting: Sighting }) {
  const t = useTexts();
  const query = useAdvice(sighting);
  if (!useIsAhead(sighting)) return null;
  return (
    <Card>
      <HStack justify="space-between" wrap>
        <Text variant="section" role="heading" aria-level={2}>
          {t('title')}
        </Text>
        <Badge label={t(query.data?.weather?.simulated ? 'simulatedForecast' : 'forecast')} />
      </HStack>
      <StateView query={query} skeleton={<Skeleton height={300} radius="card" />}>
        {(advice) => <Forecast advice={advice} sighting={sighting} />}
      </StateView>
    </Card>
  );
}

/** Leads to the best spot, or to the airport while there is none. */
export function RouteToBestSpot({ sighting }: { sighting: Sighting }) {
  const t = useTexts();
  const target = useAdvice(sighting).data?.spots[0]?.spot ?? regionalAirport(sighting.airport);
  if (!target) return null;
  return (
    <Button
      grow
      icon={Navigation}
      label={t('route')}
      aria-label={t('routeTo', { name: target.name })}
      onPress={() => openDirections(target)}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  token: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  best: { backgroundColor: colors.accent },
}));
