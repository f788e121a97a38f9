import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Point } from '@spotter/domain/api/schemas';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import type { Spot, SpotSummary } from '@spotter/domain/spots/spot';
import { dotted } from '@spotter/domain/text/dotted';
import Aperture from 'lucide-react-native/icons/aperture';
import Ban from 'lucide-react-native/icons/ban';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { useFormat } from '@/platform/language/format';
import { Chip } from '@/ui/controls/chip';
import { HStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function focalRange({ focalMin, focalMax }: SpotSummary) {
  const lengths = [...new Set([focalMin, focalMax])].filter((length) => length !== null);
  return lengths.length > 0 ? `${lengths.join('–')}\u00a0mm` : null;
}

export function Rating({ spot: { ratingAvg } }: { spot: SpotSummary }) {
  const t = useTexts();
  const format = useFormat();
  if (ratingAvg === null) return <Text color="muted">{t('unrated')}</Text>;
  const average = format.number(ratingAvg, 1);
  return (
    <HStack gap="xs" accessible role="img" aria-label={t('stars', { average })}>
      <Icon icon={Star} size={14} filled />
      <Text strong>{average}</Text>
    </HStack>
  );
}

export function StatusBadge({ spot, short }: { spot: SpotSummary; short?: boolean }) {
  const t = useTexts();
  if (spot.closed) return <Badge tone="danger" icon={Ban} label={t('closed')} />;
  if (spot.present === 0)
    return spot.unconfirmed ? <Badge icon={CircleDashed} label={t('unconfirmed')} /> : null;
  return (
    <Badge tone="accent" icon={Users} label={short ? t('active') : t('activeNow', { count: spot.present })} />
  );
}

export function SpotByline({ spot, from }: { spot: SpotSummary; from: Point | null }) {
  const t = useTexts();
  const format = useFormat();
  const away = from && t('away', { distance: format.distance(distanceMetres(from, spot)) });
  return (
    <HStack gap="xs" wrap>
      <Rating spot={spot} />
      <Text color="muted">
        {spot.ratingCount > 0 && `(${spot.ratingCount}) `}·{' '}
        {dotted(spot.airport, away, spot.fromOsm && '© OpenStreetMap')}
      </Text>
    </HStack>
  );
}

/** For a `ChipRow`. The hours of good light come only with the whole spot. */
export function FactChips({ spot }: { spot: SpotSummary | Spot }) {
  const t = useTexts();
  const format = useFormat();
  const focal = focalRange(spot);
  const zone = regionalAirport(spot.airport)?.timeZone;
  return (
    <>
      {spot.runways.length > 0 && <Chip mono icon={PlaneLanding} label={spot.runways.join(' ')} />}
      {'goodLight' in spot &&
        spot.goodLight.map(({ from, to }) => (
          <Chip
            key={from}
            icon={Sun}
            label={t('lightHours', { from: format.time(from, zone), to: format.time(to, zone) })}
          />
        ))}
      {focal && <Chip icon={Aperture} label={focal} />}
      {spot.ladder && <Chip icon={ChevronsUp} label={t('ladder')} />}
    </>
  );
}
