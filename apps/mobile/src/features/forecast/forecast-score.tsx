import type { ForecastScore as Score } from '@spotter/domain/forecast/endpoints';
import { useRefreshAfterScan } from '@/features/sightings';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { Notice } from '@/ui/status/notice';
import { ProgressBar } from '@/ui/status/progress-bar';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

function Band({ direction, leadHours, told, cameTrue, threshold }: Score['bands'][number]) {
  const t = useTexts();
  const format = useFormat();
  const label = t(direction, { hours: leadHours });
  return (
    <VStack gap="xs">
      <HStack justify="space-between" wrap>
        <Text strong>{label}</Text>
        <Text strong mono>
          {t('percent', { value: Math.round((100 * cameTrue) / told) })}
        </Text>
      </HStack>
      <ProgressBar label={label} share={cameTrue / told} />
      <Text variant="caption" color="muted">
        {t('band', {
          cameTrue: format.number(cameTrue),
          told: format.number(told),
          threshold: Math.round(threshold * 100),
        })}
      </Text>
    </VStack>
  );
}

function Figures({ madeAt, problems, bands }: Score) {
  const t = useTexts();
  const format = useFormat();
  const scored = bands.filter(({ told }) => told > 0).sort((a, b) => a.direction.localeCompare(b.direction));
  const sum = (field: 'told' | 'cameTrue') =>
    format.number(scored.reduce((all, band) => all + band[field], 0));
  return (
    <>
      {problems.length > 0 && <Notice tone="danger" text={problems.join('\n')} />}
      <Card>
        {scored.length > 0 ? (
          <Text variant="headline">{t('total', { cameTrue: sum('cameTrue'), told: sum('told') })}</Text>
        ) : (
          <Text color="muted">{t('none')}</Text>
        )}
        {scored.map((band) => (
          <Band key={band.direction + band.leadHours} {...band} />
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {t('method')} {madeAt && t('madeAt', { time: format.dateTime(madeAt) })}
      </Text>
    </>
  );
}

export function ForecastScore() {
  const t = useTexts();
  useRefreshAfterScan('GET /admin/forecast');
  const score = useApiQuery('GET /admin/forecast', {}, { persist: false });
  return (
    <Section title={t('title')}>
      <StateView query={score}>{(figures) => <Figures {...figures} />}</StateView>
    </Section>
  );
}
