import { distanceMetres } from '@spotter/domain/geo/sphere';
import type { SpotSummary } from '@spotter/domain/spots/spot';
import { dotted } from '@spotter/domain/text/dotted';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Camera from 'lucide-react-native/icons/camera';
import { AirportHeading, PanelList, PanelSkeleton, useMapFocus } from '@/features/map';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { StateView, type QueryState } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { focalRange, Rating, StatusBadge } from './spot-facts';
import { useTexts } from './texts';

interface SpotListProps {
  query: QueryState<SpotSummary[]>;
  onOpen: (spot: SpotSummary) => void;
}

export function SpotList({ query, onOpen }: SpotListProps) {
  const t = useTexts();
  const format = useFormat();
  const { airport, fix } = useMapFocus();
  const facts = (spot: SpotSummary) =>
    dotted(spot.runways.length > 0 && t('runwayList', { names: spot.runways.join(', ') }), focalRange(spot));

  return (
    <>
      <AirportHeading>
        <Button
          compact
          variant="secondary"
          icon={Binoculars}
          label={t('atFence')}
          href={`/fence/${airport}`}
        />
      </AirportHeading>
      <StateView
        query={query}
        skeleton={<PanelSkeleton />}
        empty={{
          icon: Camera,
          text: t('empty'),
          action: { label: t('add'), href: `/spot/new?airport=${airport}` },
        }}
      >
        {(spots) => (
          <PanelList
            data={spots}
            renderItem={({ item: spot }) => (
              <Row
                icon={Camera}
                title={spot.name}
                subtitle={facts(spot)}
                badge={<StatusBadge short spot={spot} />}
                trailing={
                  <VStack gap="none" align="flex-end">
                    <Rating spot={spot} />
                    {fix && (
                      <Text variant="caption" color="muted">
                        {format.distance(distanceMetres(fix, spot))}
                      </Text>
                    )}
                  </VStack>
                }
                onPress={() => onOpen(spot)}
              />
            )}
          />
        )}
      </StateView>
    </>
  );
}
