import type { RuleKind } from '@spotter/domain/alerts/rule';
import Radar from 'lucide-react-native/icons/radar';
import { useApiQuery } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/status/notice';
import { useTexts } from './texts';

/** Says what the community's flight sources cannot foresee for a rule. With a timetable, there is nothing to say. */
export function ForesightNote({ kind, value = '' }: { kind?: RuleKind; value?: string }) {
  const t = useTexts();
  const isAdmin = useMe().role === 'admin';
  const { data: sources } = useApiQuery('GET /flight-sources');
  if (!sources || sources.some((source) => source.kind === 'timetable')) return null;
  if (sources.length === 0) {
    const setUp = isAdmin && <Button compact variant="text" label={t('setUp')} href="/admin/flights" />;
    return <Notice tone="danger" text={t('noSource')} action={setUp} />;
  }

  function detail() {
    if (sources?.some(({ name }) => name === 'receiver')) return t('ownReceiver');
    const details: Record<RuleKind, string> = {
      livery: '',
      registration: value.includes('+') ? t('adsbMilitary') : '',
      type: t('adsbTypes'),
      airline: t('adsbAirlines'),
    };
    return kind ? details[kind] : '';
  }
  return <Notice icon={Radar} text={`${t('onlyAdsb')} ${detail()}`.trim()} />;
}
