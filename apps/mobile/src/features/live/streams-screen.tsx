import { streamInput, streamState, type Stream } from '@spotter/domain/live/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useFormat } from '@/platform/format';
import { newId } from '@/platform/new-id';
import { useApiMutation } from '@/platform/queries';
import { Badge } from '@/ui/badge';
import { DateTimeFields, dayAndTime, dayAndTimeOf } from '@/ui/date-time-fields';
import { confirmDelete } from '@/ui/dialogs';
import { SegmentedField, TextField } from '@/ui/field';
import { useForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { IconButton } from '@/ui/icon-button';
import { PagedList } from '@/ui/paged-list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { optionsOf } from '@/ui/segmented';
import { useStreams } from './queries';
import { useTexts } from './texts';

const fields = streamInput.extend({ startsAt: dayAndTime });

function StreamSheet({ stream, onClose }: { stream?: Stream; onClose: () => void }) {
  const t = useTexts();
  const [params] = useState(() => ({ id: stream?.id ?? newId() }));
  const done = { invalidates: ['GET /streams' as const], onSuccess: onClose };
  const save = useApiMutation('PUT /admin/streams/:id', { ...done, onError: false });
  const remove = useApiMutation('DELETE /admin/streams/:id', done);
  const form = useForm(fields, {
    defaultValues: {
      title: '',
      videoId: '',
      state: 'scheduled',
      ...stream,
      startsAt: dayAndTimeOf(stream?.startsAt ?? new Date()),
    },
    onSubmit: (body) => save.mutateAsync({ params, body }),
  });
  const { control } = form;

  async function askToDelete() {
    if (await confirmDelete({ title: t('deleteQuestion') })) remove.mutate({ params });
  }

  return (
    <FormSheet
      form={form}
      title={stream?.title ?? t('plan')}
      onDelete={stream && askToDelete}
      onClose={onClose}
    >
      <TextField control={control} name="title" label={t('streamTitle')} />
      <TextField control={control} name="videoId" label={t('video')} inputMode="url" autoCapitalize="none" />
      <DateTimeFields control={control} name="startsAt" label={t('starts')} />
      <SegmentedField
        control={control}
        name="state"
        label={t('state')}
        options={optionsOf(streamState.options, t)}
      />
    </FormSheet>
  );
}

export function StreamsScreen() {
  const t = useTexts();
  const format = useFormat();
  const streams = useStreams();
  const [editing, setEditing] = useState<{ stream?: Stream }>();
  const plan = { label: t('plan'), onPress: () => setEditing({}) };
  return (
    <Screen title={t('streams')} scroll={false} actions={<IconButton icon={Plus} {...plan} />}>
      <PagedList
        query={streams}
        empty={{ icon: Radio, text: t('empty'), action: plan }}
        renderItem={(stream) => (
          <Row
            title={stream.title}
            subtitle={format.dateTime(stream.startsAt)}
            trailing={<Badge tone={stream.state === 'live' ? 'live' : 'neutral'} label={t(stream.state)} />}
            onPress={() => setEditing({ stream })}
          />
        )}
      />
      {editing && <StreamSheet stream={editing.stream} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
