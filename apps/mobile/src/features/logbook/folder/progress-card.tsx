import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { HStack } from '@/ui/layout/stack';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function ProgressCard({ label, done, total }: { label: string; done: number; total: number }) {
  const t = useTexts();
  const format = useFormat();
  return (
    <Card>
      <HStack justify="space-between" wrap>
        <Text strong>{label}</Text>
        {total > 0 && (
          <Text color="muted">
            {t('progress', { done: format.number(done), total: format.number(total) })}
          </Text>
        )}
      </HStack>
      <ProgressBar label={label} share={total && done / total} />
    </Card>
  );
}
