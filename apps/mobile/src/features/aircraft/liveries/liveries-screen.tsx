import { canModerate } from '@spotter/domain/account/member';
import { LIVERY_KINDS, type ListedLivery, type LiveryKind } from '@spotter/domain/aircraft/livery';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useApiMutation, useApiPages, useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { IconButton } from '@/ui/controls/icon-button';
import { MoreButton } from '@/ui/controls/more-button';
import { SearchInput } from '@/ui/forms/input';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { PagedList } from '@/ui/lists/paged-list';
import { showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem } from '@/ui/overlays/menu-items';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { useLayout } from '@/ui/theme/theme';
import { LiveryRow } from './livery-row';
import { openLiverySheet } from './livery-sheet';
import { useTexts } from './texts';

const TONES = { unchecked: 'neutral', moderated: 'accent', seen: 'accent', questioned: 'danger' } as const;

function OwnProposals() {
  const t = useTexts();
  const { data = [] } = useApiPages('GET /livery-proposals');
  const withdraw = useApiMutation('DELETE /livery-proposals/:id');
  if (!data.length) return null;
  const offer = (id: string) =>
    showMenu([
      { label: t('withdraw'), icon: Trash, danger: true, onPress: () => withdraw.mutate({ params: { id } }) },
    ]);
  return (
    <Section title={t('ownProposals')}>
      <Card list>
        {data.map((proposal) => (
          <LiveryRow
            key={proposal.id}
            livery={proposal}
            badge={<Badge label={t('waiting')} />}
            action={
              <MoreButton
                color="muted"
                label={t('actionsFor', { registration: proposal.registration })}
                onPress={() => offer(proposal.id)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

function LiveryMenu({ livery, isStaff }: { livery: ListedLivery; isStaff: boolean }) {
  const t = useTexts();
  const remove = useApiMutation('DELETE /liveries/:id');
  const save = useApiMutation('PATCH /liveries/:id');
  const { id, registration, endsOn, standing } = livery;

  const open = () =>
    showMenu(
      [
        {
          label: t('setAlert'),
          icon: Bell,
          onPress: () =>
            router.push(`/alerts/new?kind=registration&value=${encodeURIComponent(registration)}`),
        },
        !isStaff &&
          !endsOn && {
            label: t('reportEnded'),
            icon: CalendarX,
            onPress: () => openLiverySheet({ action: 'reportEnded', livery }),
          },
        isStaff &&
          ['unchecked', 'questioned'].includes(standing) && {
            label: t('markChecked'),
            icon: Check,
            onPress: () => save.mutate({ params: { id }, body: {} }),
          },
        isStaff && editItem(() => openLiverySheet({ action: 'edit', livery })),
        isStaff &&
          deleteItem(() => remove.mutate({ params: { id } }), {
            title: t('strikeTitle'),
            message: t('strikeMessage'),
          }),
      ],
      registration,
    );
  return <MoreButton color="muted" label={t('actionsFor', { registration })} onPress={open} />;
}

export function LiveriesScreen() {
  const { wide } = useLayout();
  const t = useTexts();
  const isStaff = canModerate(useMe().role);
  const [text, setText] = useState(useLocalSearchParams<{ q?: string }>().q ?? '');
  const [filter, setFilter] = useState<'all' | 'ended' | 'questioned' | LiveryKind>('all');
  const q = useDebounced(text.trim());
  const query = {
    q,
    kind: LIVERY_KINDS.find((kind) => kind === filter),
    show: filter === 'ended' || filter === 'questioned' ? filter : q ? 'all' : 'current',
  } as const;
  const options = { keepPrevious: true, persist: !q };
  const liveries = useApiPages('GET /liveries', { query: { ...query, limit: 50 } }, options);
  const count = useApiQuery('GET /liveries', { query: { ...query, limit: 1 } }, options).data?.total;
  const format = useFormat();
  const evidenceOf = ({ standing, standingOn }: ListedLivery) =>
    standing !== 'unchecked' && standingOn ? t('photoOf', { day: format.date(standingOn) }) : undefined;
  const action = isStaff ? 'add' : 'propose';
  const create = { label: t(action), onPress: () => openLiverySheet({ action }) };

  return (
    <Screen
      title={t('title')}
      subtitle={count === undefined ? undefined : t('total', { count })}
      scroll={false}
      actions={<IconButton icon={Plus} {...create} />}
    >
      <PagedList
        query={liveries}
        header={
          <>
            <SearchInput label={t('search')} maxLength={80} value={text} onChangeText={setText} />
            <ChipRow wrap={wide}>
              {(['all', ...LIVERY_KINDS, 'questioned', 'ended'] as const).map((name) => (
                <Chip key={name} label={t(name)} selected={name === filter} onPress={() => setFilter(name)} />
              ))}
            </ChipRow>
            <Notice compact text={t('origin')} />
            {!isStaff && <OwnProposals />}
          </>
        }
        empty={{ text: t('empty'), action: create }}
        renderItem={(livery) => (
          <LiveryRow
            livery={livery}
            badge={<Badge tone={TONES[livery.standing]} label={t(livery.standing)} />}
            evidence={evidenceOf(livery)}
            href={`/aircraft/${encodeURIComponent(livery.registration)}`}
            action={<LiveryMenu livery={livery} isStaff={isStaff} />}
          />
        )}
      />
    </Screen>
  );
}
