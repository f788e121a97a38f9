import { streamInput, streamState, type Stream } from '@spotter/domain/streams/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiMutation } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { IconButton } from '@/ui/controls/icon-button';
import { optionsOf } from '@/ui/controls/segmented';
import { DateTimeFields, dayAndTime, dayAndTimeOf } from '@/ui/dates/date-time-fields';
import { SegmentedField, TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { confirmDelete } from '@/ui/overlays/dialogs';
import { Badge } from '@/ui/status/badge';
import { useStreams } from './queries';
import { useTexts } from './texts';

const fields = streamInput.extend({ startsAt: dayAndTime });

function StreamSheet({ stream, onClose }: { stream?: Stream; onClose: () => void }) {
  const t = useTexts();
  const [params] = useState(() => ({ id: stream?.id ?? newId() }));
  const save = saveRecord('/admin/streams/:id', params.id, !!stream);
  const remove = useApiMutation('DELETE /admin/streams/:id', { onSuccess: onClose });
  const form = useForm(fields, {
    defaultValues: {
      title: '',
      videoId: '',
      state: 'scheduled',
      ...stream,
      startsAt: dayAndTimeOf(stream?.startsAt ?? new Date()),
    },
    onSubmit: (body, changed) => save(body, changed).then(onClose),
  });
  const { control } = form;

  async function askToDelete() {
    if (await confirmDelete({ title: t('deleteQuestion'), message: t('deleteEffect') }))
      remove.mutate({ params });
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
