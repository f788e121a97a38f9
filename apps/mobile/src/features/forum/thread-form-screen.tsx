import { threadInput, type Thread } from '@spotter/domain/forum/endpoints';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useImageField } from '@/features/attachments/image-field';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiQueryToEdit } from '@/platform/data/queries';
import { ChipField } from '@/ui/forms/chip-field';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { useCommonTexts } from '@/ui/texts';
import { useCategories } from './queries';
import { useTexts } from './texts';

function ThreadForm({ thread, categoryId }: { thread?: Thread; categoryId?: string }) {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const categories = useCategories();
  const [id] = useState(() => thread?.id ?? newId());
  const save = saveRecord('/threads/:id', id, !!thread);
  const form = useForm(threadInput, {
    defaultValues: {
      categoryId,
      title: thread?.title ?? '',
      body: thread?.body ?? '',
      imageId: thread?.image?.id ?? null,
    },
    async onSubmit(body, changed) {
      await save(body, changed);
      if (thread) exit.back(`/thread/${id}`);
      else exit.to(`/thread/${id}`);
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const image = useImageField({
    control,
    name: 'imageId',
    purpose: 'forum',
    label: t('image'),
    initial: thread?.image,
  });

  return (
    <Screen
      title={t(thread ? 'editTopic' : 'start')}
      back="close"
      width="form"
      footer={
        <SubmitButton form={form} label={thread ? common('save') : t('start')} disabled={image.uploading} />
      }
    >
      <ChipField control={control} name="categoryId" label={t('category')} options={categories} />
      <TextField control={control} name="title" label={t('title')} />
      <TextField control={control} name="body" label={t('text')} multiline />
      {image.field}
    </Screen>
  );
}

export function ThreadFormScreen() {
  const t = useTexts();
  const { id = '', category } = useLocalSearchParams<{ id?: string; category?: string }>();
  const query = useApiQueryToEdit('GET /threads/:id', { params: { id } }, { enabled: !!id });
  if (!id || query.data)
    return <ThreadForm thread={query.data} categoryId={query.data?.categoryId ?? category} />;
  return <PendingForm title={t('editTopic')} back="close" query={query} />;
}
