import type { DayPlan } from '@spotter/domain/spots/forecast/day-plan';
import type { UsualArrival } from '@spotter/domain/spots/forecast/week';
import { dotted } from '@spotter/domain/text/dotted';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { AircraftThumbnail, airlineName, typeName } from '@/features/aircraft';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useWeekTexts } from './week-texts';

const FIRST_SHOWN = 6;

function UsualRow({ registration, livery, typeIcao, airlineIcao, from, time, days, ofDays }: UsualArrival) {
  const t = useWeekTexts();
  const what = dotted(
    livery ?? (airlineIcao && airlineName(airlineIcao)),
    from && t('from', { airport: from }),
  );
  const often = ofDays === 1 ? t('lastWeek') : t('ofDays', { days, ofDays });
  return (
    <Row
      tall
      mono={!!registration}
      href={registration ? `/aircraft/${encodeURIComponent(registration)}` : undefined}
      picture={
        <AircraftThumbnail
          type={typeIcao}
          airline={airlineIcao}
          livery={livery}
          registration={registration}
        />
      }
      title={registration ?? typeName(typeIcao ?? '')}
      badge={!!livery && <Icon icon={Sparkles} color="livery" size={16} />}
      subtitle={[what, often].filter(Boolean).join('\n')}
      trailing={
        <VStack gap="none" align="flex-end">
          <Text variant="label" color="muted">
            {t(time ? 'about' : 'anyTime')}
          </Text>
          {!!time && (
            <Text variant="headline" mono>
              {time}
            </Text>
          )}
        </VStack>
      }
    />
  );
}

export function PlanUsual({ plan: { usual } }: { plan: DayPlan }) {
  const t = useWeekTexts();
  const [showsAll, setShowsAll] = useState(false);
  if (usual.length === 0) return null;
  const shown = showsAll ? usual : usual.slice(0, FIRST_SHOWN);
  return (
    <Section title={t('usual')}>
      <Card list>
        {shown.map((arrival, index) => (
          <UsualRow key={index} {...arrival} />
        ))}
      </Card>
      {shown.length < usual.length && (
        <Button
          variant="secondary"
          label={t('showAll', { count: usual.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Text variant="caption" color="muted">
        {t('usualNote')}
      </Text>
    </Section>
  );
}
