import { albumInput, type Album } from '@spotter/domain/albums/endpoints';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { saveRecord } from '@/platform/data/queries';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { useTexts } from './texts';

interface AlbumSheetProps {
  album?: Album;
  onSaved?: (id: string, title: string) => unknown;
  onClose: () => void;
}

export function AlbumSheet({ album, onSaved, onClose }: AlbumSheetProps) {
  const t = useTexts();
  const [id] = useState(() => album?.id ?? newId());
  const form = useForm(albumInput, {
    defaultValues: { title: album?.title ?? '', description: album?.description ?? '' },
    async onSubmit(values, changed) {
      await saveRecord('/albums/:id', id, !!album)(values, changed);
      onSaved?.(id, values.title);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t(album ? 'editAlbum' : 'newAlbum')} onClose={onClose}>
      <TextField control={form.control} name="title" label={t('title')} />
      <TextField control={form.control} name="description" label={t('description')} multiline />
    </FormSheet>
  );
}
