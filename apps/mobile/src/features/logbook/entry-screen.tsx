import { entries, type NewEntry } from '@spotter/domain/logbook/changes';
import type { Entry } from '@spotter/domain/logbook/entry';
import { dotted } from '@spotter/domain/text/dotted';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Plane from 'lucide-react-native/icons/plane';
import Trash from 'lucide-react-native/icons/trash';
import { AircraftFields } from '@/features/aircraft';
import { useApiQueryToEdit, useKnown } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { IconButton } from '@/ui/controls/icon-button';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { goBack } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { confirmDelete } from '@/ui/overlays/dialogs';
import { Notice } from '@/ui/status/notice';
import { useCommonTexts } from '@/ui/texts';
import { ArchivedPhotos } from './archived-photos';
import { entryForm } from './entry-form';
import { entryLink } from './entry-row';
import { LocationField } from './location-field';
import { deleteEntry, editEntry } from './queries';
import { SightingFields } from './sighting-fields';
import { useTexts } from './texts';

function EntryForm({ entry }: { entry: NewEntry & Pick<Entry, 'photoUrl'> }) {
  const t = useTexts();
  const common = useCommonTexts();
  const { id, registration, place, model, operator, extras = [] } = entry;
  const form = useForm(entryForm, {
    defaultValues: entry,
    async onSubmit(_, changed) {
      // A code takes the place of the file's words.
      const words = {
        ...(changed.airport && { place: '' }),
        ...(changed.type && { model: '' }),
        ...(changed.airline && { operator: '' }),
      };
      if (Object.keys(changed).length > 0) await editEntry(id, { ...changed, ...words });
      goBack('/logbook');
    },
  });
  useDiscardGuard(form);
  const words = dotted(place, model, operator);

  async function remove() {
    if (
      !(await confirmDelete({
        title: t('deleteTitle'),
        message: entry.photoUrl ? t('deleteMessage') : undefined,
      }))
    )
      return;
    form.reset();
    await deleteEntry(id).then(() => goBack('/logbook'), toast.error);
  }

  return (
    <Screen
      title={registration}
      width="form"
      actions={
        <>
          <IconButton
            icon={Plane}
            label={t('aircraftPage')}
            href={`/aircraft/${encodeURIComponent(registration)}`}
          />
          <IconButton icon={Trash} label={common('delete')} onPress={remove} />
        </>
      }
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      {!!words && <Notice text={t('asImported', { words })} />}
      <ArchivedPhotos entryId={id} />
      <AircraftFields control={form.control} />
      <TextField
        control={form.control}
        name="flightNo"
        mono
        autoCapitalize="characters"
        label={t('flightNo')}
      />
      <TextField control={form.control} name="msn" mono label={t('msn')} hint={t('msnHint')} />
      <SightingFields control={form.control} />
      {extras.map(({ title }, index) => (
        <TextField key={index} control={form.control} name={`extras.${index}.value`} label={title} />
      ))}
      <LocationField control={form.control} />
    </Screen>
  );
}

export function EntryScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const offline = useKnown(entries, id);
  const query = useApiQueryToEdit('GET /logbook/entries/:id', { params: { id } }, { offline });
  const entry = query.data;
  if (entry?.postId) return <Redirect href={entryLink(entry)} />;
  if (entry) return <EntryForm entry={{ ...entry, registration: entry.registration ?? '' }} />;
  return <PendingForm title={t('entry')} query={query} />;
}
