import { houseAdInput, type HouseAd } from '@spotter/domain/billing/house-ad';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useImageField } from '@/features/attachments/image-field';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiMutation, useApiQuery } from '@/platform/data/queries';
import { IconButton } from '@/ui/controls/icon-button';
import { SwitchField, TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { confirmDelete } from '@/ui/overlays/dialogs';
import { Badge } from '@/ui/status/badge';
import { useAdminTexts } from './admin-texts';

const BLANK = { advertiser: '', title: '', body: '', link: '', imageId: null, image: null, active: true };

function AdSheet({ ad, onClose }: { ad: HouseAd; onClose: () => void }) {
  const t = useAdminTexts();
  const params = { id: ad.id };
  const isNew = ad.title === '';
  const save = saveRecord('/admin/ads/:id', ad.id, !isNew);
  const remove = useApiMutation('DELETE /admin/ads/:id', { onSuccess: onClose });
  const form = useForm(houseAdInput, {
    defaultValues: ad,
    onSubmit: (body, changed) => save(body, changed).then(onClose),
  });
  const { control } = form;
  const image = useImageField({
    control,
    name: 'imageId',
    purpose: 'ad',
    label: t('image'),
    initial: ad.image,
  });

  async function askToDelete() {
    if (await confirmDelete({ title: t('deleteQuestion') })) remove.mutate({ params });
  }

  return (
    <FormSheet
      form={form}
      title={t(isNew ? 'add' : 'edit')}
      submit={{ disabled: image.uploading }}
      onDelete={isNew ? undefined : askToDelete}
      onClose={onClose}
    >
      <TextField control={control} name="advertiser" label={t('advertiser')} />
      <TextField control={control} name="title" label={t('title')} />
      <TextField control={control} name="body" label={t('body')} multiline />
      <TextField
        control={control}
        name="link"
        label={t('link')}
        hint={t('linkHint')}
        inputMode="url"
        autoCapitalize="none"
      />
      {image.field}
      <SwitchField control={control} name="active" label={t('active')} />
    </FormSheet>
  );
}

export function HouseAdsScreen() {
  const t = useAdminTexts();
  const ads = useApiQuery('GET /admin/ads', {}, { persist: false });
  const [editing, setEditing] = useState<HouseAd>();
  const add = { label: t('add'), onPress: () => setEditing({ ...BLANK, id: newId() }) };
  return (
    <Screen title={t('screen')} scroll={false} actions={<IconButton icon={Plus} {...add} />}>
      <PagedList
        query={ads}
        empty={{ icon: Megaphone, text: t('empty'), action: add }}
        renderItem={(ad) => (
          <Row
            icon={Megaphone}
            title={ad.title}
            subtitle={`${ad.advertiser} · ${ad.link}`}
            badge={!ad.active && <Badge label={t('paused')} />}
            onPress={() => setEditing(ad)}
          />
        )}
      />
      {editing && <AdSheet ad={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
