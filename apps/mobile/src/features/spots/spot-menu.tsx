import { spotEndpoints } from '@spotter/domain/spots/endpoints';
import type { Spot } from '@spotter/domain/spots/spot';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useFormState } from 'react-hook-form';
import { reportItem } from '@/features/moderation';
import { api } from '@/platform/api';
import { useMe } from '@/platform/me';
import { useApiMutation } from '@/platform/queries';
import { shareWithChats } from '@/features/chat';
import { confirm, present, showMenu } from '@/ui/dialogs';
import { TextField } from '@/ui/field';
import { SubmitButton, useForm } from '@/ui/form';
import { goBack } from '@/ui/go-back';
import { IconButton } from '@/ui/icon-button';
import { Sheet } from '@/ui/sheet';
import { useCommonTexts } from '@/ui/texts';
import { refreshSpotLists, showChangedSpot } from './queries';
import { useTexts } from './texts';

function CloseSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useTexts();
  const form = useForm(spotEndpoints['PUT /spots/:id/closure'].body, {
    defaultValues: { reason: '' },
    async onSubmit(body) {
      showChangedSpot(await api('PUT /spots/:id/closure', { params: { id }, body }));
      onClose();
    },
  });
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      title={t('close')}
      dirty={isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('close')} />}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('closeReason')}
        hint={t('closeHint')}
        multiline
      />
    </Sheet>
  );
}

export function SpotMenu({ spot }: { spot: Spot }) {
  const t = useTexts();
  const common = useCommonTexts();
  const me = useMe();
  const params = { id: spot.id };
  const [own, moderator] = [spot.creatorId === me.id, me.role !== 'user'];
  const reopen = useApiMutation('PUT /spots/:id/closure', { onSuccess: showChangedSpot });
  const remove = useApiMutation('DELETE /spots/:id', {
    onSuccess() {
      goBack('/map');
      void refreshSpotLists();
    },
  });

  async function askToDelete() {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      action: common('delete'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params });
  }

  const open = () =>
    showMenu([
      {
        icon: MapIcon,
        label: t('onMap'),
        onPress: () => router.navigate(`/map?layer=spots&airport=${spot.airport}&spot=${spot.id}`),
      },
      { icon: Share, label: common('share'), onPress: () => shareWithChats(`/spot/${spot.id}`, spot.name) },
      (own || moderator) && {
        icon: Pencil,
        label: common('edit'),
        onPress: () => router.push(`/spot/edit?id=${spot.id}`),
      },
      moderator && {
        icon: Ban,
        label: t(spot.closed ? 'reopen' : 'close'),
        onPress: () =>
          spot.closed
            ? reopen.mutate({ params, body: { reason: null } })
            : present((close) => <CloseSheet id={spot.id} onClose={close} />),
      },
      (own || moderator) && { icon: Trash, label: common('delete'), danger: true, onPress: askToDelete },
      !own && reportItem('spot', spot.id),
    ]);

  return <IconButton icon={Ellipsis} label={common('more')} onPress={open} />;
}
