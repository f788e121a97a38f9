import type { LucideIcon } from 'lucide-react-native';
import { useColors } from '../theme/theme';
import { size as sizes, type ColorName } from '../theme/tokens';

export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({ icon: Glyph, color = 'text', size = sizes.icon, filled }: IconProps) {
  const value = useColors()[color];
  return (
    <Glyph aria-hidden color={value} fill={filled ? value : 'none'} size={size} style={{ flexShrink: 0 }} />
  );
}
