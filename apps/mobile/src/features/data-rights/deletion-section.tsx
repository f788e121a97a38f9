import { DELETION_GRACE_DAYS as days } from '@spotter/domain/data-rights/periods';
import { daysAfter } from '@spotter/domain/time/days-after';
import { useApiMutation } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Section } from '@/ui/layout/section';
import { confirm } from '@/ui/overlays/dialogs';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function DeletionSection() {
  const t = useTexts();
  const format = useFormat();
  const { deletionRequestedAt } = useMe();
  const request = useApiMutation('PUT /me/deletion');
  const withdraw = useApiMutation('DELETE /me/deletion', {
    onSuccess: () => toast.success(t('withdrawn')),
  });

  async function askFirst() {
    const question = {
      title: t('deleteQuestion'),
      message: t('deleteWarning', { days }),
      action: t('deletion'),
    };
    if (await confirm({ ...question, danger: true })) request.mutate();
  }

  return (
    <Section title={t('deletion')}>
      {deletionRequestedAt ? (
        <>
          <Notice
            tone="danger"
            text={t('pending', { date: format.date(daysAfter(deletionRequestedAt, days)) })}
          />
          <Button label={t('withdraw')} loading={withdraw.isPending} onPress={() => withdraw.mutate()} />
        </>
      ) : (
        <>
          <Text color="muted">{t('deletionAbout', { days })}</Text>
          <Button variant="danger" label={t('delete')} loading={request.isPending} onPress={askFirst} />
        </>
      )}
    </Section>
  );
}
