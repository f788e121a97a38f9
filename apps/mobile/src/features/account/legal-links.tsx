import { HStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { size } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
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
