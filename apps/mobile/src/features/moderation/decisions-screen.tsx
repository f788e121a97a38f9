import { appealInput, type OwnCase } from '@spotter/domain/moderation/endpoints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useApiPages, write } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Notice } from '@/ui/status/notice';
import { CaseSummary } from './case-summary';
import { useCaseTexts } from './case-texts';

function AppealSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useCaseTexts();
  const form = useForm(appealInput, {
    defaultValues: { appeal: '' },
    onSubmit: (body) => write('PUT /me/cases/:id/appeal', { params: { id }, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('appeal')} submit={{ label: t('sendAppeal') }} onClose={onClose}>
      <TextField
        control={form.control}
        name="appeal"
        label={t('reason')}
        hint={t('appealHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

function OwnCaseCard({ item, onAppeal }: { item: OwnCase; onAppeal: () => void }) {
  const t = useCaseTexts();
  return (
    <Card>
      <VStack>
        <CaseSummary item={item} />
        {item.state === 'hidden' && !item.appeal && <Notice text={t('awaitingReview')} />}
        {!!item.appeal && !!item.waitingSince && <Notice text={t('appealWaiting')} />}
        {item.state !== 'cleared' && !item.appeal && (
          <Button variant="secondary" label={t('sendAppeal')} onPress={onAppeal} />
        )}
      </VStack>
    </Card>
  );
}

export function DecisionsScreen() {
  const t = useCaseTexts();
  const [appealing, setAppealing] = useState<string>();
  const cases = useApiPages('GET /me/cases', {}, { staleTime: 0 });
  return (
    <Screen title={t('decisions')} scroll={false}>
      <PagedList
        query={cases}
        separator="gap"
        empty={{ icon: ShieldCheck, text: t('decisionsEmpty'), action: { label: t('toFeed'), href: '/' } }}
        renderItem={(item) => <OwnCaseCard item={item} onAppeal={() => setAppealing(item.id)} />}
      />
      {appealing && <AppealSheet id={appealing} onClose={() => setAppealing(undefined)} />}
    </Screen>
  );
}
