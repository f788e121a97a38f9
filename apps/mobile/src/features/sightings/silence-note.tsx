import { airportTimeText } from '@spotter/domain/time/airport-time';
import { useApiQuery } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useLanguage } from '@/platform/language/texts';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/status/notice';
import { useRefreshAfterScan } from './queries';
import { useTexts } from './texts';

/** Without it, a source that has gone silent would look like a quiet day. */
export function SilenceNote() {
  const t = useTexts();
  const language = useLanguage();
  const now = new Date(useNow());
  const isAdmin = useMe().role === 'admin';
  useRefreshAfterScan('GET /flight-sources');
  const { data: sources = [] } = useApiQuery('GET /flight-sources');
  const [since] = sources.flatMap(({ silentSince }) => silentSince ?? []).sort();
  if (!since) return null;
  return (
    <Notice
      compact
      tone="danger"
      text={t('silent', { time: airportTimeText(since, now, language) })}
      action={isAdmin && <Button compact variant="text" label={t('check')} href="/admin/flights" />}
    />
  );
}
