import Settings from 'lucide-react-native/icons/settings';
import { PushOffer, useMarkRead } from '@/features/notifications';
import { SilenceNote } from '@/features/sightings';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { PagedList } from '@/ui/lists/paged-list';
import { StateView } from '@/ui/status/state-view';
import { HistoryRow } from './history-row';
import { NightLine } from './night-line';
import { RuleList } from './rule-list';
import { useTexts } from './texts';
import { useNightEnd } from './use-night-end';

export function AlertsScreen() {
  const t = useTexts();
  const nightEnd = useNightEnd();
  const rules = useApiQuery('GET /alerts/rules', {}, { staleTime: 0 });
  const bundles = useApiPages('GET /alerts/history', {}, { staleTime: 0 });
  useMarkRead(bundles.data);
  const history = bundles.data?.flatMap(({ id, createdAt, alerts }) =>
    alerts.map((alert) => ({ id: `${id} ${alert.sightingId} ${alert.change}`, toldAt: createdAt, alert })),
  );

  const header = (
    <>
      <StateView query={rules}>
        {(answer) => (
          <>
            <SilenceNote />
            <RuleList rules={answer.rules} unscanned={answer.unscanned} />
            <NightLine held={answer.held} />
            {answer.rules.some(({ active }) => active) && <PushOffer />}
          </>
        )}
      </StateView>
      <Section title={t('history')} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<IconButton icon={Settings} label={t('settings')} href="/settings/notifications" />}
    >
      <PagedList
        // The history waits for the rules above it, whose height is not known before.
        key={String(rules.isLoading)}
        query={{
          ...bundles,
          data: rules.isLoading ? undefined : history,
          refetch: () => Promise.all([rules.refetch(), bundles.refetch()]),
        }}
        header={!rules.isLoading && header}
        separator="none"
        empty={{
          text: nightEnd ? t('noHistoryAtNight', { time: nightEnd }) : t('noHistory'),
          action: { label: t('seeToday'), variant: 'secondary', href: '/today' },
        }}
        renderItem={({ alert, toldAt }, index) => (
          <HistoryRow
            alert={alert}
            toldAt={toldAt}
            first={index === 0}
            last={index + 1 === history?.length}
          />
        )}
      />
    </Screen>
  );
}
