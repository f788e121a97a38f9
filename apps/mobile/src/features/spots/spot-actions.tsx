import type { Spot } from '@spotter/domain/spots/spot';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { openDirections } from '@/platform/open-external';
import { useApiMutation } from '@/platform/queries';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { HStack } from '@/ui/stack';
import { showChangedSpot } from './queries';
import { useTexts } from './texts';

export function SpotActions({ spot, children }: { spot: Spot; children?: ReactNode }) {
  const t = useTexts();
  const checkIn = useApiMutation('PUT /spots/:id/check-in', {
    onSuccess(changed) {
      showChangedSpot(changed);
      toast.success(t('checkedIn'));
    },
  });
  const checkOut = useApiMutation('DELETE /spots/:id/check-in', { onSuccess: showChangedSpot });
  const toggle = spot.checkedIn ? checkOut : checkIn;
  return (
    <HStack>
      <Button
        grow
        icon={MapPinCheck}
        variant={spot.checkedIn ? 'secondary' : 'primary'}
        label={t(spot.checkedIn ? 'checkOut' : 'checkIn')}
        disabled={spot.closed && !spot.checkedIn}
        loading={toggle.isPending}
        onPress={() => toggle.mutate({ params: { id: spot.id } })}
      />
      <Button
        grow
        variant="secondary"
        icon={Navigation}
        label={t('route')}
        onPress={() => openDirections(spot)}
      />
      {children}
    </HStack>
  );
}

export function StarPicker({ spot, onRated }: { spot: Spot; onRated?: () => void }) {
  const t = useTexts();
  const params = { id: spot.id };
  function onSuccess(changed: Spot) {
    showChangedSpot(changed);
    onRated?.();
  }
  const rate = useApiMutation('PUT /spots/:id/rating', { onSuccess });
  const withdraw = useApiMutation('DELETE /spots/:id/rating', { onSuccess });
  const shown = (rate.isPending ? rate.variables.body.stars : spot.myStars) ?? 0;
  return (
    <HStack gap="none" wrap>
      {[1, 2, 3, 4, 5].map((stars) => (
        <IconButton
          key={stars}
          icon={Star}
          label={t('giveStars', { count: stars })}
          filled={stars <= shown}
          color={stars <= shown ? 'accent' : 'outline'}
          onPress={() => rate.mutate({ params, body: { stars } })}
        />
      ))}
      {spot.myStars !== null && (
        <Button
          compact
          variant="text"
          label={t('withdrawRating')}
          onPress={() => withdraw.mutate({ params })}
        />
      )}
    </HStack>
  );
}
