import { canModerate } from '@spotter/domain/account/member';
import { spotEndpoints } from '@spotter/domain/spots/endpoints';
import type { Spot } from '@spotter/domain/spots/spot';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MapIcon from 'lucide-react-native/icons/map';
import { shareWithChats } from '@/features/chat';
import { reportItem } from '@/features/moderation';
import { useApiMutation, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { queueWrite } from '@/platform/outbox';
import { useMe } from '@/platform/session/me';
import { MoreButton } from '@/ui/controls/more-button';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { useExit } from '@/ui/layout/go-back';
import { present, showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem, shareItem } from '@/ui/overlays/menu-items';
import { useTexts } from './texts';

function CloseSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useTexts();
  const form = useForm(spotEndpoints['PUT /spots/:id/closure'].body, {
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await write('PUT /spots/:id/closure', { params: { id }, body });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('close')} submit={{ label: t('close') }} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('closeReason')}
        hint={t('closeHint')}
        multiline
      />
    </FormSheet>
  );
}

export function SpotMenu({ spot }: { spot: Spot }) {
  const t = useTexts();
  const exit = useExit();
  const me = useMe();
  const params = { id: spot.id };
  const [own, moderator] = [spot.creatorId === me.id, canModerate(me.role)];
  const reopen = useApiMutation('DELETE /spots/:id/closure');
  const remove = () =>
    queueWrite('DELETE /spots/:id', { params }, { label: spot.name }).then(
      () => exit.back('/map'),
      toast.error,
    );

  const open = () =>
    showMenu([
      {
        icon: MapIcon,
        label: t('onMap'),
        onPress: () => router.navigate(`/map?layer=spots&airport=${spot.airport}&spot=${spot.id}`),
      },
      shareItem(() => shareWithChats(`/spot/${spot.id}`, spot.name)),
      (own || moderator) && editItem(() => router.push(`/spot/edit?id=${spot.id}`)),
      moderator && {
        icon: Ban,
        label: t(spot.closed ? 'reopen' : 'close'),
        onPress: () =>
          spot.closed
            ? reopen.mutate({ params })
            : present((close) => <CloseSheet id={spot.id} onClose={close} />),
      },
      (own || moderator) && deleteItem(remove, { title: t('deleteTitle'), message: t('deleteMessage') }),
      !own && reportItem('spot', spot.id),
    ]);

  return <MoreButton onPress={open} />;
}
