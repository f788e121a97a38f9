import type { Place, PlaceSource } from '@spotter/domain/places/place';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { PanelContent } from '@/features/map';
import { openDirections } from '@/platform/device/open-external';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack, VStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { Fact } from '@/ui/text/fact';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { MemberPrices } from './member-prices';
import { usePlaceWords } from './place-words';
import { useTexts } from './texts';

function Origin({ source, updatedAt }: { source: PlaceSource; updatedAt: string }) {
  const t = useTexts();
  const format = useFormat();
  return (
    <Text variant="caption" color="muted">
      {t('origin', { source: t(source), age: format.relative(updatedAt) })}
    </Text>
  );
}

export function PlaceDetails({ place, onClose }: { place: Place; onClose: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const words = usePlaceWords();
  const { fuel } = place;
  const [opening, cost] = [words.opening(place), words.cost(place)];
  return (
    <PanelContent>
      <HStack align="flex-start">
        <VStack grow gap="xs">
          <Text variant="section" role="heading" aria-level={2}>
            {words.name(place)}
          </Text>
          <HStack wrap>
            {!!opening && <Badge tone={place.opening?.open ? 'accent' : 'danger'} label={opening} />}
            {!!cost && <Badge label={cost} />}
          </HStack>
        </VStack>
        <IconButton icon={X} label={common('close')} onPress={onClose} />
      </HStack>
      {fuel && (
        <HStack gap="xl" wrap>
          {fuel.prices.map(({ fuel: kind, amount }) => (
            <VStack key={kind} gap="none">
              <Text variant="caption" color="muted">
                {t(kind)}
              </Text>
              <Text variant="headline" mono>
                {words.money(amount, fuel.currency, 3)}
              </Text>
            </VStack>
          ))}
        </HStack>
      )}
      {fuel && fuel.source !== place.source && <Origin {...fuel} />}
      <Fact label={t('tariff')} text={words.tariff(place)} />
      <Fact label={t('hours')} text={words.hours(place)} />
      <Origin {...place} />
      <Button icon={Navigation} label={t('route')} onPress={() => openDirections(place)} />
      {place.source !== 'google' && <MemberPrices placeId={place.id} />}
    </PanelContent>
  );
}
