import { MAX_AIRCRAFT_IN_PHOTO } from '@spotter/domain/logbook/photos/limits';
import { readTypedList } from '@spotter/domain/logbook/typed-list';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LocalPicture } from '@/features/attachments';
import type { ChosenFile, PickedMedia } from '@/platform/media/types';
import { Button } from '@/ui/controls/button';
import { Input } from '@/ui/forms/input';
import { Sheet } from '@/ui/overlays/sheet';
import { withPhoto } from './open-photo';
import { previewable } from './photo-row';
import type { FolderPhoto } from './scan-folder';
import { useTexts } from './texts';

interface NameSheetProps {
  photo: FolderPhoto;
  suggestion?: string;
  onNamed: (registrations: string[]) => void;
  onClose: () => void;
}

/** A raw file shows only once it is developed. */
function useDeveloped(source: ChosenFile) {
  const [media, setMedia] = useState<PickedMedia>();
  useEffect(() => {
    let close: (() => void) | undefined;
    const closed = new Promise<void>((resolve) => (close = resolve));
    void withPhoto(source, (photo) => {
      setMedia(photo);
      return closed;
    });
    return close;
  }, [source]);
  return media;
}

/** Where the member says, or corrects, which aircraft a photo shows. */
export function NameSheet({ photo, suggestion = '', onNamed, onClose }: NameSheetProps) {
  const t = useTexts();
  const [text, setText] = useState(photo.registrations.join(', ') || suggestion);
  const developed = useDeveloped(photo.source);
  const [error, setError] = useState<string>();

  function take() {
    const { aircraft, refused } = readTypedList(text);
    if (refused[0]) return setError(t('noRegistration', { text: refused[0] }));
    onNamed(aircraft.slice(0, MAX_AIRCRAFT_IN_PHOTO).map(({ registration }) => registration));
    onClose();
  }

  return (
    <Sheet title={photo.source.name} onClose={onClose} footer={<Button label={t('take')} onPress={take} />}>
      <LocalPicture
        media={developed ?? previewable(photo)}
        edge={1280}
        fit="contain"
        style={styles.picture}
      />
      <Input
        mono
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('registrations')}
        hint={t('registrationsHint')}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={take}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 3 / 2 } });
