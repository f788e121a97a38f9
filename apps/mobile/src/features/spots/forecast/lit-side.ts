import type { LitSide } from '@spotter/domain/spots/forecast/advice';
import { useTexts } from './texts';

export function useLitSideText() {
  const t = useTexts();
  return (side: LitSide | null) => side && (side === 'along' ? t('litAlong') : t('lit', { side: t(side) }));
}
