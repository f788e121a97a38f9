import type { Fleet, FleetName } from '@spotter/domain/archive/endpoints';
import { airlineName, typeName } from '@/features/aircraft';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { Bar } from './bar';
import { useTexts } from './texts';

/** Spotters say "Lufthansa A350". */
export function fleetName({ airline, family }: FleetName) {
  const model = typeName(family)
    .replace(/^(Airbus|Boeing) /, '')
    .replace(/ family$/, useTexts.translate('familySuffix'));
  return `${airlineName(airline)} ${model}`;
}

export const fleetLink = ({ airline, family }: FleetName) =>
  `/collection/fleet?airline=${airline}&family=${encodeURIComponent(family)}`;

export function FleetCard({
  fleet,
  title = fleetName(fleet),
  href,
}: {
  fleet: Fleet;
  title?: string;
  href?: string;
}) {
  const t = useTexts();
  const { seen, total, unlisted } = fleet;
  return (
    <Card href={href}>
      <VStack gap="sm">
        <HStack wrap>
          <Text strong style={{ flexGrow: 1, flexShrink: 1 }}>
            {title}
          </Text>
          <Text mono>{t('progress', { seen, total })}</Text>
        </HStack>
        <Bar share={seen / total} />
        {unlisted > 0 && (
          <Text variant="caption" color="muted">
            {t('unlisted', { count: unlisted })}
          </Text>
        )}
      </VStack>
    </Card>
  );
}

/** How far the totals can be trusted. */
export function FleetSource({ hasTable }: { hasTable: boolean }) {
  const t = useTexts();
  if (!hasTable) return <Notice text={t('fleetsPartial')} />;
  return (
    <Text variant="caption" color="muted">
      {t('fleetsSource')}
    </Text>
  );
}
