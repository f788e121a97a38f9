import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useApiPages } from '@/platform/data/queries';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { useTexts } from './texts';

const SIDES = ['following', 'followers'] as const;

export function FollowingScreen() {
  const t = useTexts();
  const [side, setSide] = useState<(typeof SIDES)[number]>('following');
  const members = useApiPages('GET /follows', { query: { side } });
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={members}
        header={<Segmented options={optionsOf(SIDES, t)} value={side} onChange={setSide} />}
        empty={
          side === 'following'
            ? {
                icon: Users,
                text: t('noneFollowed'),
                action: { label: t('findPhotographers'), href: '/search' },
              }
            : { icon: Users, text: t('noFollowers'), action: { label: t('post'), href: '/compose' } }
        }
        renderItem={(member) => (
          <Row
            href={`/member/${member.id}`}
            leading={<Avatar member={member} size={40} />}
            title={member.displayName}
          />
        )}
      />
    </Screen>
  );
}
