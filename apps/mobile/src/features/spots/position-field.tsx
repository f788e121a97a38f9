import type { Point } from '@spotter/domain/api/schemas';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import { MAX_FIX_METRES, NEARBY_SPOT_METRES, type SpotSummary } from '@spotter/domain/spots/spot';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef } from 'react';
import { LocationNotice } from '@/features/map';
import { useFormat } from '@/platform/language/format';
import { useLocation } from '@/platform/location';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { InsetMap, type MapHandle, type MapView } from '@/ui/map';
import { MapPin } from '@/ui/map/map-pin';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { SpotPin } from './spot-pin';
import { useTexts } from './texts';

interface PositionFieldProps {
  position: (Point & { accuracy?: number }) | null;
  initialView?: MapView;
  neighbours: SpotSummary[];
  /** Given where the spot is placed by hand. */
  onPlace?: (point: Point) => void;
  /** Says what a tap on the map does then. */
  hint: string;
}

export function PositionField({ position, initialView, neighbours, onPlace, hint }: PositionFieldProps) {
  const t = useTexts();
  const format = useFormat();
  const { permission } = useLocation(false);
  const map = useRef<MapHandle>(null);
  const { lat, lng, accuracy } = position ?? {};

  const followsFix = accuracy !== undefined;
  useEffect(() => {
    if (followsFix && lat !== undefined && lng !== undefined)
      map.current?.moveTo({ center: { lat, lng }, zoom: 13 });
  }, [followsFix, lat, lng]);

  const [closest] = position
    ? neighbours
        .map((spot) => ({ spot, metres: distanceMetres(position, spot) }))
        .sort((a, b) => a.metres - b.metres)
    : [];

  return (
    <VStack gap="sm">
      <InsetMap
        ref={map}
        height={onPlace ? 280 : 170}
        label={t('position')}
        initialView={initialView}
        interactive={onPlace !== undefined}
        pins={neighbours}
        renderPin={(spot) => <SpotPin spot={spot} />}
        markers={
          position
            ? [
                {
                  ...position,
                  id: 'new',
                  label: t('position'),
                  selected: true,
                  content: <MapPin icon={MapPinIcon} tone="accent" />,
                },
              ]
            : []
        }
        onPress={onPlace}
      />
      {onPlace ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : (
        <LocationNotice reason={t('needsLocation')} />
      )}
      {!position && permission === 'granted' && <Notice text={t('waitingForFix')} />}
      {followsFix &&
        (accuracy <= MAX_FIX_METRES ? (
          <Text variant="caption" color="muted">
            {t('fixGood', { metres: Math.round(accuracy) })}
          </Text>
        ) : (
          <Notice
            tone="danger"
            text={t('fixRough', { metres: format.number(accuracy), limit: MAX_FIX_METRES })}
          />
        ))}
      {closest && closest.metres <= NEARBY_SPOT_METRES && (
        <Notice
          text={t('nearby', { name: closest.spot.name, distance: format.distance(closest.metres) })}
          action={<Button compact variant="text" label={t('view')} href={`/spot/${closest.spot.id}`} />}
        />
      )}
    </VStack>
  );
}
