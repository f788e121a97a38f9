import type { AircraftSummary } from '@spotter/domain/aircraft/endpoints';
import { isFlightNumber } from '@spotter/domain/aircraft/is-flight-number';
import {
  MAX_REGISTRATION_INPUT,
  parseRegistration,
  registrationKey,
} from '@spotter/domain/aircraft/registration';
import { dotted } from '@spotter/domain/text/dotted';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Input, type InputProps } from '@/ui/forms/input';
import { VStack } from '@/ui/layout/stack';
import { aircraftLine } from './names';
import { usePickerTexts } from './texts';

const SUGGESTIONS = 8;

interface RegistrationFieldProps extends Omit<InputProps, 'value' | 'onChange'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** Called when the member taps a suggestion or types a known registration in full. */
  onPick?: (aircraft: AircraftSummary) => void;
}

export function RegistrationField({ value, onChange, onPick, hint, ...input }: RegistrationFieldProps) {
  const t = usePickerTexts();
  const text = value ?? '';
  const [edited, setEdited] = useState(false);
  const key = registrationKey(text);
  const q = useDebounced(key);
  const { data = [] } = useApiQuery(
    'GET /aircraft',
    { query: { q } },
    { enabled: q.length > 1, persist: false, keepPrevious: true },
  );
  const matches = data.filter(
    ({ registration }) => key.length > 1 && registrationKey(registration).includes(key),
  );
  const known = matches.find(({ registration }) => registrationKey(registration) === key);

  const pick = useEffectEvent(() => edited && known && onPick?.(known));
  useEffect(() => void pick(), [known?.registration]);

  const change = (next: string) => {
    setEdited(true);
    onChange(next);
  };

  return (
    <VStack gap="xs">
      <Input
        mono
        placeholder={t('example')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_REGISTRATION_INPUT}
        {...input}
        hint={(known && dotted(aircraftLine(known), known.livery)) || hint}
        value={text}
        onChangeText={change}
        onBlur={(event) => {
          // With suggestions on show, the member may be about to tap one. And a dash would make a registration of EK412.
          const proper = (known || !(matches.length || isFlightNumber(text))) && parseRegistration(text);
          if (proper && proper !== text) onChange(proper);
          input.onBlur?.(event);
        }}
      />
      {edited && !known && matches.length > 0 && (
        <ChipRow>
          {matches.slice(0, SUGGESTIONS).map(({ registration, livery }) => (
            <Chip
              key={registration}
              mono
              label={registration}
              icon={livery ? Sparkles : undefined}
              onPress={() => change(registration)}
            />
          ))}
        </ChipRow>
      )}
    </VStack>
  );
}
