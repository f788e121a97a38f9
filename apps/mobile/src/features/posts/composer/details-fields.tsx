import { parseRegistration } from '@spotter/domain/aircraft/registration';
import { parseWallClock } from '@spotter/domain/capture/capture';
import { MAX_CAPTION_LENGTH } from '@spotter/domain/posts/limits';
import type { PostLocation } from '@spotter/domain/posts/post';
import { isFutureDay } from '@spotter/domain/time/future-day';
import { AirlinePicker, AirportPicker, RegistrationField, TypePicker } from '@/features/aircraft';
import { DateInput } from '@/ui/dates/date-input';
import { Input } from '@/ui/forms/input';
import { Columns } from '@/ui/layout/columns';
import type { Details } from './draft';
import { LocationField } from './location-field';
import type { Suggested } from './suggestions';
import { useTexts } from './texts';

interface DetailsFieldsProps {
  details: Details;
  location: PostLocation | null;
  takenAt: string;
  suggested: Suggested;
  showsErrors: boolean;
  onChange: (change: Partial<Details>) => void;
}

const COUNTDOWN_FROM = 200;

/** The key of a text, for the first field that cannot be sent. */
export function faultOf({ registration, takenAt }: Details) {
  if (registration.trim() && !parseRegistration(registration)) return 'badRegistration';
  if (takenAt === undefined) return null;
  if (!parseWallClock(takenAt)) return 'badTime';
  return isFutureDay(takenAt, Date.now()) ? 'futureTime' : null;
}

export function DetailsFields({
  details,
  location,
  takenAt,
  suggested,
  showsErrors,
  onChange,
}: DetailsFieldsProps) {
  const t = useTexts();
  const { airport = null, aircraftType = null, airline = null } = suggested.filled;
  const [day = '', time = ''] = takenAt.split('T');
  const left = MAX_CAPTION_LENGTH - details.caption.length;
  const errorIf = (fault: ReturnType<typeof faultOf>) =>
    showsErrors && fault && faultOf({ ...details, takenAt }) === fault ? t(fault) : undefined;

  return (
    <>
      <RegistrationField
        label={t('registration')}
        value={details.registration}
        error={errorIf('badRegistration')}
        onChange={(registration) => onChange({ registration })}
      />
      <Input
        multiline
        label={t('caption')}
        placeholder={t('captionPlaceholder')}
        hint={left <= COUNTDOWN_FROM ? t('captionLeft', { count: left }) : undefined}
        maxLength={MAX_CAPTION_LENGTH}
        value={details.caption}
        onChangeText={(caption) => onChange({ caption })}
      />
      <LocationField
        value={location}
        suggested={suggested}
        onChange={(next) => onChange({ location: next })}
      />
      <AirportPicker
        clearable
        label={t('airport')}
        value={airport}
        onChange={(code) => onChange({ airport: code })}
      />
      <TypePicker
        clearable
        label={t('type')}
        value={aircraftType}
        onChange={(code) => onChange({ aircraftType: code })}
      />
      <AirlinePicker
        clearable
        label={t('airline')}
        value={airline}
        onChange={(code) => onChange({ airline: code })}
      />
      <Columns>
        <DateInput
          mode="date"
          label={t('day')}
          value={day}
          error={errorIf('badTime') ?? errorIf('futureTime')}
          onChange={(next) => onChange({ takenAt: `${next}T${time}` })}
        />

        <DateInput
          mode="time"
          label={t('time')}
          value={time.slice(0, 5)}
          onChange={(next) => onChange({ takenAt: `${day}T${next && `${next}:00`}` })}
        />
      </Columns>
    </>
  );
}
