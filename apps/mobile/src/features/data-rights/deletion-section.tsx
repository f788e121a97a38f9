import { DELETION_GRACE_DAYS as days } from '@spotter/domain/data-rights/periods';
import { daysAfter } from '@spotter/domain/time/days-after';
import { useFormat } from '@/platform/format';
import { useMe } from '@/platform/me';
import { useApiMutation } from '@/platform/queries';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/dialogs';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

export function DeletionSection() {
  const t = useTexts();
  const format = useFormat();
  const { deletionRequestedAt } = useMe();
  const request = useApiMutation('PUT /me/deletion', { invalidates: ['GET /me'] });
  const withdraw = useApiMutation('DELETE /me/deletion', {
    invalidates: ['GET /me'],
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
