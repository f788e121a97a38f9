import { eventDetails, isEventSpan, type CommunityEvent } from '@spotter/domain/events/endpoints';
import { daysAfter } from '@spotter/domain/time/days-after';
import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { sendMessage } from '@/features/chat';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiQueryToEdit } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { DateTimeFields, dayAndTime, dayAndTimeOf } from '@/ui/dates/date-time-fields';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { HStack } from '@/ui/layout/stack';
import { LocationPicker } from '@/ui/map/location-picker';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';
import { useEndFollowsStart } from './use-end-follows-start';

const fields = eventDetails
  .extend({ startsAt: dayAndTime, endsAt: dayAndTime })
  .refine(({ startsAt, endsAt }) => isEventSpan(startsAt, endsAt), {
    path: ['endsAt', 'time'],
    params: { code: 'bad_event_end' },
  });

function valuesOf(event?: CommunityEvent) {
  const tomorrow = daysAfter(Date.now(), 1);
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    location: event?.location ?? '',
    point: event?.point ?? null,
    startsAt: event ? dayAndTimeOf(event.startsAt) : dayAndTimeOf(tomorrow, '10:00'),
    endsAt: event ? dayAndTimeOf(event.endsAt) : dayAndTimeOf(tomorrow, '14:00'),
  };
}

function EventForm({ event }: { event?: CommunityEvent }) {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const { chat } = useLocalSearchParams<{ chat?: string }>();
  const { homeAirport } = useMe();
  const [id] = useState(() => event?.id ?? newId());
  const [picking, setPicking] = useState(false);
  const save = saveRecord('/events/:id', id, !!event);
  const form = useForm(fields, {
    defaultValues: valuesOf(event),
    async onSubmit(body, changed) {
      await save(body, changed);
      if (chat)
        await sendMessage({ conversationId: chat }, { link: `/event/${id}`, body: body.title }, body.title);
      if (event) exit.back(`/event/${id}`);
      else exit.to(`/event/${id}`);
    },
  });
  useDiscardGuard(form);
  const { control, setValue } = form;
  const { field: point } = useController({ control, name: 'point' });

  useEndFollowsStart(form, (end) => setValue('endsAt', end));

  return (
    <Screen
      title={t(event ? 'edit' : 'plan')}
      back="close"
      width="form"
      footer={<SubmitButton form={form} label={event ? common('save') : t('plan')} />}
    >
      <TextField control={control} name="title" label={t('title')} hint={t('isPublic')} />
      <DateTimeFields control={control} name="startsAt" label={t('starts')} />
      <DateTimeFields control={control} name="endsAt" label={t('ends')} />
      <TextField control={control} name="location" label={t('location')} />
      <HStack>
        <Button
          grow
          variant="secondary"
          icon={MapPin}
          label={t(point.value ? 'movePoint' : 'setPoint')}
          onPress={() => setPicking(true)}
        />
        {point.value && <IconButton icon={X} label={t('clearPoint')} onPress={() => point.onChange(null)} />}
      </HStack>
      <TextField control={control} name="description" label={t('description')} multiline />
      {picking && (
        <LocationPicker
          value={point.value}
          airport={homeAirport}
          onPick={point.onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export function EventFormScreen() {
  const t = useTexts();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useApiQueryToEdit('GET /events/:id', { params: { id } }, { enabled: !!id });
  if (!id || query.data) return <EventForm event={query.data} />;
  return <PendingForm title={t('edit')} back="close" query={query} />;
}
