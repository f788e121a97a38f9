import { parseRegistration, registrationKey } from '@spotter/domain/aircraft/registration';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import { useState } from 'react';
import { View } from 'react-native';
import { LocalPicture } from '@/features/attachments';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Input } from '@/ui/forms/input';
import { Sheet } from '@/ui/overlays/sheet';
import { FrameStrip } from './frame-strip';
import { MovementRow } from './movement-row';
import { useTexts } from './texts';
import type { DayBurst, Movement } from './types';

interface BurstSheetProps {
  burst: DayBurst;
  correctionMs: number;
  movements: Movement[];
  /** A movement that the member has chosen, but whose registration no board names. */
  unnamed?: Movement;
  onConfirm: (registration: string, unnamed?: Movement) => void;
  onClose: () => void;
}

const LISTED = 12;

/** The frames large enough to read a registration, and all of the day's movements to search by it. */
export function BurstSheet({
  burst,
  correctionMs,
  movements,
  onConfirm,
  onClose,
  ...props
}: BurstSheetProps) {
  const t = useTexts();
  const format = useFormat();
  const [shown, show] = useState(burst.frames.find(({ at }) => at === burst.at));
  const [unnamed, setUnnamed] = useState(props.unnamed);
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);

  const at = burst.at + correctionMs;
  const key = registrationKey(typed);
  const keyOf = (movement: Movement) => registrationKey(movement.registration ?? '');
  const nearest = movements
    .filter((movement) => keyOf(movement).includes(key))
    .sort((a, b) => Math.abs(a.at - at) - Math.abs(b.at - at));

  function take() {
    const registration = parseRegistration(typed);
    setRefused(!registration);
    if (registration) onConfirm(registration, unnamed);
  }

  return (
    <Sheet
      title={t('burst', { time: format.time(at, AIRPORT_ZONE) })}
      onClose={onClose}
      footer={<Button label={t('take')} onPress={take} />}
    >
      {shown && (
        <LocalPicture
          media={shown}
          edge={1600}
          fit="contain"
          alt={shown.name}
          style={{ aspectRatio: 3 / 2 }}
        />
      )}
      {burst.frames.length > 1 && (
        <FrameStrip frames={burst.frames} marked={shown ? [shown] : []} onPress={show} />
      )}
      <Input
        mono
        label={t('registration')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        error={refused ? t('badRegistration') : undefined}
        onChangeText={setTyped}
        onSubmitEditing={take}
      />
      <View>
        {(unnamed ? [unnamed] : nearest.slice(0, LISTED)).map((movement) => (
          <MovementRow
            key={movement.id}
            movement={movement}
            onPress={() =>
              movement.registration
                ? onConfirm(movement.registration)
                : setUnnamed(unnamed ? undefined : movement)
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
