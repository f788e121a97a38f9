import Ban from 'lucide-react-native/icons/ban';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { queryClient } from '@/platform/query-client';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { StateView } from '@/ui/state-view';
import { useTexts } from './texts';

export function BlockedScreen() {
  const t = useTexts();
  const blocked = useApiQuery('GET /blocks');
  const unblock = useApiMutation('DELETE /blocks/:id', { onSuccess: () => queryClient.invalidateQueries() });
  const empty = { icon: Ban, text: t('noneBlocked'), action: { label: t('toFriends'), href: '/friends' } };
  return (
    <Screen title={t('blocked')}>
      <StateView query={blocked} empty={empty}>
        {(members) => (
          <Card list>
            {members.map(({ id, ...member }) => (
              <Row
                key={id}
                leading={<Avatar member={member} />}
                title={member.displayName}
                action={
                  <Button
                    compact
                    variant="secondary"
                    label={t('unblock')}
                    onPress={() => unblock.mutate({ params: { id } })}
                  />
                }
              />
            ))}
          </Card>
        )}
      </StateView>
    </Screen>
  );
}
