import { distanceMetres } from '@spotter/domain/geo/sphere';
import { isTooFar } from '@spotter/domain/spots/presence';
import type { Spot } from '@spotter/domain/spots/spot';
import { useIsFocused } from 'expo-router';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { openDirections } from '@/platform/device/open-external';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { useLocation } from '@/platform/location';
import { useOnline } from '@/platform/server/online';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { useLayout } from '@/ui/theme/theme';
import { useTexts } from './texts';
import { setCheckedIn, setStars } from './visit';

export function SpotActions({ spot, children }: { spot: Spot; children?: ReactNode }) {
  const t = useTexts();
  const { checkedIn } = spot;
  const online = useOnline();
  const format = useFormat();
  const { fix } = useLocation(useIsFocused());
  function toggle() {
    if (checkedIn) return void setCheckedIn(spot, false);
    const where = fix
      ? { metres: Math.round(distanceMetres(fix, spot)), accuracy: Math.round(fix.accuracy) }
      : undefined;
    if (where && isTooFar(where)) return toast.info(t('tooFar', { distance: format.distance(where.metres) }));
    void setCheckedIn(spot, true, where);
    toast.success(t(online ? 'checkedIn' : 'checkInWaits'));
  }
  return (
    <HStack wrap={useLayout().largeText}>
      <Button
        grow
        icon={MapPinCheck}
        variant={checkedIn ? 'secondary' : 'primary'}
        label={t(checkedIn ? 'checkOut' : 'checkIn')}
        disabled={spot.closed && !checkedIn}
        onPress={toggle}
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
  const { myStars } = spot;
  const shown = myStars ?? 0;
  function rate(stars: number | null) {
    void setStars(spot, stars);
    onRated?.();
  }
  return (
    <HStack gap="none" wrap>
      {[1, 2, 3, 4, 5].map((stars) => (
        <IconButton
          key={stars}
          icon={Star}
          label={t('giveStars', { count: stars })}
          filled={stars <= shown}
          color={stars <= shown ? 'accent' : 'outline'}
          onPress={() => rate(stars)}
        />
      ))}
      {myStars !== null && (
        <Button compact variant="text" label={t('withdrawRating')} onPress={() => rate(null)} />
      )}
    </HStack>
  );
}
