import { useFormat } from '@/platform/language/format';
import { Card } from '@/ui/layout/card';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function UsageCard({ used, total, caption }: { used: number; total: number; caption: string }) {
  const t = useTexts();
  const format = useFormat();
  const usage = t('usedOf', { used: format.bytes(used), total: format.bytes(total) });
  return (
    <Card>
      <Text variant="headline">{usage}</Text>
      <ProgressBar label={usage} share={total > 0 ? used / total : 1} />
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Card>
  );
}
