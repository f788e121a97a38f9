import { LOUNGE_ID } from '@spotter/domain/chat/limits';
import { showChanged } from '@spotter/domain/lounge/broadcasts';
import { useIsFocused } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import { useEffect, useState } from 'react';
import { MessageInput, MessageList } from '@/features/chat';
import { invalidate, useApiQuery } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useBroadcast } from '@/platform/server/broadcasts';
import { useMe } from '@/platform/session/me';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { StateView } from '@/ui/status/state-view';
import { space } from '@/ui/theme/tokens';
import { Countdown } from './countdown';
import { ShowPlayer } from './show-player';
import { SpotterPanel } from './spotter-panel';
import { useTexts } from './texts';

const PANELS = ['chat', 'spotter'] as const;

/** Asks again once the doors should have opened or closed, until the server agrees. */
function useLounge() {
  const query = useApiQuery('GET /lounge', {}, { staleTime: 0 });
  const now = useNow(3000);
  const turnsAt = query.data && Date.parse(query.data.open ? query.data.closesAt : query.data.opensAt);
  const overdueAt = turnsAt && now >= turnsAt ? now : undefined;
  useEffect(() => void (overdueAt && invalidate('GET /lounge')), [overdueAt]);
  return query;
}

function FollowShow() {
  useBroadcast(showChanged, () => invalidate('GET /lounge'), 'lounge');
  return null;
}

export function LoungeScreen() {
  const t = useTexts();
  const format = useFormat();
  const { role } = useMe();
  const inSight = useIsFocused();
  const query = useLounge();
  const [panel, setPanel] = useState<(typeof PANELS)[number]>('chat');
  const lounge = query.data;

  if (!lounge || (!lounge.open && role !== 'admin')) {
    return (
      <Screen title={t('lounge')}>
        <StateView query={query}>{({ opensAt }) => <Countdown opensAt={opensAt} />}</StateView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('lounge')}
      subtitle={lounge.open ? t('openUntil', { time: format.time(lounge.closesAt) }) : t('preview')}
      scroll={false}
      footer={panel === 'chat' && <MessageInput to={{ conversationId: LOUNGE_ID }} />}
    >
      <FollowShow />
      <VStack gap="none" style={{ paddingHorizontal: space.gutter, paddingBottom: space.sm }}>
        {lounge.show && inSight && <ShowPlayer key={lounge.show.id} show={lounge.show} />}
        {!lounge.show && role === 'admin' && (
          <Row href="/admin/lounge" icon={Film} title={t('content')} subtitle={t('noContent')} />
        )}
        <Segmented options={optionsOf(PANELS, t)} value={panel} onChange={setPanel} />
      </VStack>
      {panel === 'chat' ? <MessageList conversationId={LOUNGE_ID} /> : <SpotterPanel />}
    </Screen>
  );
}
