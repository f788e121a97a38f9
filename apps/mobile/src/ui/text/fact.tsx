import { VStack } from '../layout/stack';
import { Text } from './text';

/** A text below its small label. Without a text it takes no room. */
export function Fact({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <VStack gap="none">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text>{text}</Text>
    </VStack>
  );
}
