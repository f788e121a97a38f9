import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

export function VStack({ gap = 'md', align, justify, wrap, grow, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function HStack({ gap = 'sm', align = 'center', style, ...props }: StackProps) {
  return <VStack gap={gap} align={align} {...props} style={[{ flexDirection: 'row' }, style]} />;
}
