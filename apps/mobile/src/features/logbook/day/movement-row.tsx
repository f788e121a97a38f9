import { airlineByIcao } from '@spotter/domain/aircraft/airlines';
import { dotted } from '@spotter/domain/text/dotted';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { useFormat } from '@/platform/language/format';
import { Row } from '@/ui/lists/row';
import { useTexts } from './texts';
import type { Movement } from './types';

export function useMovementText() {
  const t = useTexts();
  const format = useFormat();
  return ({ direction, at, airlineIcao, airlineName, typeName, typeIcao }: Movement) =>
    dotted(
      `${t(direction)} ${format.time(at, AIRPORT_ZONE)}`,
      airlineName ?? airlineByIcao(airlineIcao)?.name,
      typeIcao ?? typeName,
    );
}

export function MovementRow({ movement, onPress }: { movement: Movement; onPress: () => void }) {
  const t = useTexts();
  const describe = useMovementText();
  const { registration } = movement;
  return (
    <Row
      mono={registration !== null}
      title={registration ?? t('unknown')}
      subtitle={describe(movement)}
      onPress={onPress}
    />
  );
}
