import { View, type ViewStyle } from 'react-native';
import { HStack, VStack } from '../layout/stack';
import { useColors } from '../theme/theme';
import { radius as radii } from '../theme/tokens';

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio'> & { radius?: keyof typeof radii };

export function Skeleton({ radius = 'badge', ...shape }: SkeletonProps) {
  return <View style={{ ...shape, borderRadius: radii[radius], backgroundColor: useColors().raised }} />;
}

export function SkeletonRows({ count = 5 }: { count?: number }) {
  return Array.from({ length: count }, (_, index) => (
    <HStack key={index} gap="md" style={{ height: 64 }}>
      <Skeleton width={40} height={40} radius="thumbnail" />
      <VStack grow gap="sm">
        <Skeleton width="45%" height={14} />
        <Skeleton width="70%" height={10} />
      </VStack>
    </HStack>
  ));
}
