import { Children, type ReactNode } from 'react';
import { useLayout } from '../theme/theme';
import { HStack, VStack } from './stack';

/** Equal columns, such as a day beside its time. Large text gets them one below the other. */
export function Columns({ children }: { children: ReactNode }) {
  if (useLayout().largeText) return <VStack>{children}</VStack>;
  return (
    <HStack align="flex-start" gap="md">
      {Children.map(children, (child) => child && <VStack grow>{child}</VStack>)}
    </HStack>
  );
}
