import Ban from 'lucide-react-native/icons/ban';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { StateView } from '@/ui/status/state-view';
import { useTexts } from './texts';

export function BlockedScreen() {
  const t = useTexts();
  const blocked = useApiQuery('GET /blocks');
  const unblock = useApiMutation('DELETE /blocks/:id');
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
