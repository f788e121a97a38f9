import { Badge } from '@/ui/status/badge';
import { useCommonTexts } from '@/ui/texts';

/** Marks what only its author and the moderators still see. */
export function WithheldBadge() {
  const t = useCommonTexts();
  return <Badge tone="danger" label={t('withheld')} />;
}
