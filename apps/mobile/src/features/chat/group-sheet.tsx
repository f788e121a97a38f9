import type { MemberSummary } from '@spotter/domain/account/member';
import { groupInput } from '@spotter/domain/chat/endpoints';
import { router } from 'expo-router';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useFriends } from '@/features/friends';
import { newId } from '@/platform/data/new-id';
import { saveRecord } from '@/platform/data/queries';
import { CheckMark } from '@/ui/controls/check-mark';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { Labelled } from '@/ui/forms/input';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { useTexts } from './texts';

interface GroupSheetProps {
  group?: { id: string; title: string | null; members: MemberSummary[] };
  onClose: () => void;
}

export function GroupSheet({ group, onClose }: GroupSheetProps) {
  const t = useTexts();
  const [id] = useState(() => group?.id ?? newId());
  const candidates = (useFriends().data ?? []).filter(
    (other) => other.friendship === 'friends' && !group?.members.some((member) => member.id === other.id),
  );
  const save = saveRecord('/groups/:id', id, !!group);
  const form = useForm(groupInput, {
    defaultValues: { title: group?.title ?? '', add: [] },
    async onSubmit(body, changed) {
      await save(body, changed);
      onClose();
      if (!group) router.push(`/chat/${id}`);
    },
  });
  const { field: added } = useController({ control: form.control, name: 'add' });

  return (
    <FormSheet
      form={form}
      title={t(group ? 'editGroup' : 'newGroup')}
      submit={group ? undefined : { label: t('createGroup') }}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('groupTitle')} />
      <Labelled
        label={t('addFriends')}
        hint={candidates.length === 0 ? t('noFriendsLeft') : group && t('newcomersHint')}
      >
        {candidates.map((friend) => {
          const checked = added.value.includes(friend.id);
          return (
            <Row
              key={friend.id}
              role="checkbox"
              aria-checked={checked}
              leading={<Avatar member={friend} />}
              title={friend.displayName}
              trailing={<CheckMark checked={checked} />}
              onPress={() =>
                added.onChange(
                  checked ? added.value.filter((each) => each !== friend.id) : [...added.value, friend.id],
                )
              }
            />
          );
        })}
      </Labelled>
    </FormSheet>
  );
}
