import { Segmented } from '@/ui/controls/segmented';
import { useTexts } from '../texts';

export const PEN_WIDTHS = { thin: 0.006, medium: 0.014, thick: 0.032 };
const NO_PEN = 0;

/** Without a pen, a finger moves what is drawn. */
export function DrawTool({
  width,
  onChange,
}: {
  width: number | null;
  onChange: (width: number | null) => void;
}) {
  const t = useTexts();
  const pens = (['thin', 'medium', 'thick'] as const).map((name) => ({
    value: PEN_WIDTHS[name],
    label: t(name),
  }));
  return (
    <Segmented
      aria-label={t('draw')}
      options={[...pens, { value: NO_PEN, label: t('move') }]}
      value={width ?? NO_PEN}
      onChange={(chosen) => onChange(chosen === NO_PEN ? null : chosen)}
    />
  );
}
