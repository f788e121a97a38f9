import type { ReactNode } from 'react';
import { Text } from '../text/text';
import { useLayout } from '../theme/theme';
import { HStack, VStack } from './stack';

interface SectionProps {
  title: string;
  /** A short text or a button at the title's right. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <VStack gap="sm">
      <HStack justify="space-between" wrap={useLayout().largeText}>
        <Text variant="section" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {typeof aside === 'string' ? <Text color="muted">{aside}</Text> : aside}
      </HStack>
      {children}
    </VStack>
  );
}
