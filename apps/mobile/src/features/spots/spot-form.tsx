import { canModerate } from '@spotter/domain/account/member';
import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Point } from '@spotter/domain/api/schemas';
import { MAX_FIX_METRES, spotDetails, type Spot } from '@spotter/domain/spots/spot';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { attachmentUpload, type Attachable } from '@/features/attachments';
import { useImageField } from '@/features/attachments/image-field';
import { newId } from '@/platform/data/new-id';
import { useApiQuery, useApiQueryToEdit } from '@/platform/data/queries';
import { useLocation } from '@/platform/location';
import { queueWrite, submitWrite } from '@/platform/outbox';
import { useMe } from '@/platform/session/me';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { SwitchField, TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { Columns } from '@/ui/layout/columns';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { AIRPORT_ZOOM } from '@/ui/map';
import { useCommonTexts } from '@/ui/texts';
import { NumberField } from './number-field';
import { PositionField } from './position-field';
import { RunwayChips } from './runway-chips';
import { useTexts } from './texts';

const BLANK = {
  name: '',
  description: '',
  runways: [],
  focalMin: null,
  focalMax: null,
  ladder: false,
  accessNotes: '',
};

const WAYS = ['onSite', 'propose'] as const;

/** The runways and the other spots of the airport at a position. */
function useSurroundings(position: Point | null) {
  // Rounded to about a kilometre, so that a wavering fix asks only once.
  const query = { lat: Number(position?.lat.toFixed(2) ?? 0), lng: Number(position?.lng.toFixed(2) ?? 0) };
  return useApiQuery(
    'GET /spot-surroundings',
    { query },
    { enabled: position !== null, keepPrevious: true, persist: false },
  ).data;
}

/** A photo that is still on its way follows its spot, as an upload that outlasts the form. */
async function sendPhoto(id: string, label: string, file: Attachable) {
  const photoId = newId();
  const uploads = [await attachmentUpload('spot', { ...file, id: photoId })];
  await queueWrite('PATCH /spots/:id', { params: { id }, body: { photoId } }, { label, uploads });
}

function SpotForm({ spot, start }: { spot?: Spot; start?: Point }) {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const moderator = canModerate(useMe().role);
  const [id] = useState(() => spot?.id ?? newId());
  const [placed, setPlaced] = useState<Point>();
  const [way, setWay] = useState<(typeof WAYS)[number]>('onSite');
  const location = useLocation(!spot && way === 'onSite');
  const fix = way === 'onSite' ? location.fix : null;
  const canPlace = moderator || !!spot || way === 'propose';
  const position = placed ?? spot ?? fix;
  const surroundings = useSurroundings(position);
  const located = Boolean(placed ?? spot) || (fix !== null && fix.accuracy <= MAX_FIX_METRES);

  const form = useForm(spotDetails, {
    defaultValues: { ...(spot ?? BLANK), photoId: spot?.photo?.id ?? null },
    async onSubmit(details, changed) {
      const [params, named] = [{ id }, { label: details.name }];
      // The fix goes with it, so the spot lies where it was saved, wherever the signal comes back.
      if (!spot)
        await submitWrite(
          'PUT /spots/:id',
          { params, body: { ...details, position: placed ?? fix ?? undefined } },
          named,
        );
      else
        await submitWrite(
          'PATCH /spots/:id',
          { params, body: { ...changed, ...(placed && { position: placed }) } },
          named,
        );
      if (photo.unsent) await sendPhoto(id, details.name, photo.unsent);
      if (spot) exit.back(`/spot/${id}`);
      else exit.to(`/spot/${id}`);
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const photo = useImageField({
    control,
    name: 'photoId',
    purpose: 'spot',
    label: t('photo'),
    initial: spot?.photo,
  });
  const center = spot ?? start;

  return (
    <Screen
      title={t(spot ? 'editTitle' : 'add')}
      back="close"
      width="form"
      footer={<SubmitButton form={form} label={spot ? common('save') : t('add')} disabled={!located} />}
    >
      {!moderator && !spot && (
        <Segmented
          aria-label={t('position')}
          options={optionsOf(WAYS, t)}
          value={way}
          onChange={(next) => {
            setWay(next);
            setPlaced(undefined);
          }}
        />
      )}
      <PositionField
        key={way}
        hint={t(moderator ? 'tapToPlace' : spot ? 'tapToMove' : 'tapToPropose')}
        position={position}
        initialView={center && { center: { lat: center.lat, lng: center.lng }, zoom: AIRPORT_ZOOM }}
        neighbours={surroundings?.spots.filter((other) => other.id !== id) ?? []}
        onPlace={canPlace ? setPlaced : undefined}
      />
      <TextField control={control} name="name" label={t('name')} />
      <TextField control={control} name="description" label={t('description')} multiline />
      {photo.field}
      {!!surroundings?.runways.length && (
        <Controller
          control={control}
          name="runways"
          render={({ field }) => (
            <RunwayChips
              label={t('runways')}
              hint={t('runwaysHint')}
              options={surroundings.runways}
              value={field.value ?? []}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Columns>
        <NumberField control={control} name="focalMin" label={t('focalMin')} />
        <NumberField control={control} name="focalMax" label={t('focalMax')} />
      </Columns>
      <SwitchField control={control} name="ladder" label={t('ladder')} />
      <TextField control={control} name="accessNotes" label={t('access')} hint={t('accessHint')} multiline />
    </Screen>
  );
}

export function NewSpotScreen() {
  const { homeAirport } = useMe();
  return (
    <SpotForm start={regionalAirport(useLocalSearchParams<{ airport?: string }>().airport ?? homeAirport)} />
  );
}

export function EditSpotScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQueryToEdit('GET /spots/:id', { params: { id } });
  if (query.data) return <SpotForm spot={query.data} />;
  return <PendingForm title={t('editTitle')} back="close" query={query} />;
}
