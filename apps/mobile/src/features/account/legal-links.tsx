import { Touchable } from '@/ui/controls/touchable';
import { HStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { size } from '@/ui/theme/tokens';
import { useTexts } from './texts';

export function LegalLinks() {
  const t = useTexts();
  return (
    <HStack wrap gap="lg" justify="center" style={{ rowGap: 0 }}>
      {(['terms', 'privacy', 'imprint'] as const).map((page) => (
        <Touchable
          key={page}
          href={`/legal/${page}`}
          style={{ minHeight: size.target, justifyContent: 'center' }}
        >
          <Text variant="caption" color="muted" style={{ textDecorationLine: 'underline' }}>
            {t(page)}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}
