import { LOGO } from '@spotter/domain/illustration/logo';
import { Path, Rect, Svg } from './shapes';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={LOGO.ground} />
      <Path d={LOGO.viewfinder} fill="none" stroke={LOGO.frame} strokeWidth={5} strokeLinecap="round" />
      <Path d={LOGO.aircraft} transform={LOGO.climb} fill={LOGO.ink} />
    </Svg>
  );
}
