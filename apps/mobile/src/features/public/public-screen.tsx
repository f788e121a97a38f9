import Share from 'lucide-react-native/icons/share';
import { useApiMutation } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Switch } from '@/ui/controls/switch';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function PublicScreen() {
  const t = useTexts();
  const { id, displayName, isPublic } = useMe();
  const save = useApiMutation('PATCH /me');
  return (
    <Screen title={t('title')}>
      <Card list>
        <Row
          title={t('show')}
          subtitle={t(isPublic ? 'on' : 'off')}
          action={
            <Switch
              label={t('show')}
              value={isPublic}
              disabled={save.isPending}
              onChange={(value) => save.mutate({ body: { isPublic: value } })}
            />
          }
        />
      </Card>
      {isPublic && (
        <Button icon={Share} label={t('share')} onPress={() => shareLink(`/member/${id}`, displayName)} />
      )}
      {(['shown', 'never', 'undo'] as const).map((part) => (
        <Section key={part} title={t(part)}>
          <Text color="muted">{t(`${part}Text`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
