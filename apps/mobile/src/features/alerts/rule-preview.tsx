import { readSubject } from '@spotter/domain/alerts/kinds';
import { ruleInput, type RuleInput } from '@spotter/domain/alerts/rule';
import History from 'lucide-react-native/icons/history';
import { useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { Notice } from '@/ui/status/notice';
import { Skeleton } from '@/ui/status/skeleton';
import { useTexts } from './texts';

/** These change no count, so they ask for no new one. */
const IGNORED = { leadHours: undefined, wakeMe: undefined, takeOff: undefined };

/** Shows before saving whether a rule would be silent or a flood. */
export function RulePreview({ rule }: { rule: RuleInput }) {
  const t = useTexts();
  const body: RuleInput = JSON.parse(useDebounced(JSON.stringify({ ...rule, ...IGNORED })));
  const enabled = ruleInput.safeParse(body).success && readSubject(body.kind, body.value) !== null;
  const { data, isLoading } = useApiQuery(
    'POST /alerts/preview',
    { body },
    { enabled, keepPrevious: true, persist: false },
  );
  if (isLoading) return <Skeleton height={64} radius="button" />;
  if (!enabled || !data?.days) return null;
  return (
    <Notice
      icon={History}
      text={t('preview', { count: data.days, alerts: t('alerts', { count: data.count }) })}
    />
  );
}
