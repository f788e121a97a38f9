import { categoryInput, type ForumCategory } from '@spotter/domain/forum/endpoints';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { newId } from '@/platform/new-id';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { confirm, showMenu } from '@/ui/dialogs';
import { TextField } from '@/ui/field';
import { SubmitButton, useForm } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import { PagedList } from '@/ui/paged-list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

const invalidates = ['GET /forum/categories' as const];

function CategorySheet({
  category: { id, ...names },
  onClose,
}: {
  category: ForumCategory;
  onClose: () => void;
}) {
  const t = useTexts();
  const common = useCommonTexts();
  const save = useApiMutation('PUT /admin/forum/categories/:id', {
    invalidates,
    onSuccess: onClose,
    onError: false,
  });
  const form = useForm(categoryInput, {
    defaultValues: names,
    onSubmit: (body) => save.mutateAsync({ params: { id }, body }),
  });
  return (
    <Sheet title={t('category')} dirty={form.formState.isDirty} onClose={onClose}>
      <TextField control={form.control} name="nameDe" label={t('nameDe')} />
      <TextField control={form.control} name="nameEn" label={t('nameEn')} />
      <SubmitButton form={form} label={common('save')} />
    </Sheet>
  );
}

export function CategoriesScreen() {
  const t = useTexts();
  const common = useCommonTexts();
  const categories = useApiQuery('GET /forum/categories');
  const reorder = useApiMutation('PUT /admin/forum/category-order', { invalidates });
  const remove = useApiMutation('DELETE /admin/forum/categories/:id', { invalidates });
  const [editing, setEditing] = useState<ForumCategory>();
  const add = { label: t('addCategory'), onPress: () => setEditing({ id: newId(), nameDe: '', nameEn: '' }) };

  function manage(category: ForumCategory, index: number) {
    const { id, nameDe: name } = category;
    const others = categories.data?.map((each) => each.id).filter((each) => each !== id) ?? [];
    const moveTo = (place: number) => () =>
      reorder.mutate({ body: { ids: [...others.slice(0, place), id, ...others.slice(place)] } });
    const question = { title: t('deleteCategory', { name }), action: common('delete'), danger: true };
    showMenu(
      [
        { label: common('edit'), icon: Pencil, onPress: () => setEditing(category) },
        index > 0 && { label: t('moveUp'), icon: ArrowUp, onPress: moveTo(index - 1) },
        index < others.length && { label: t('moveDown'), icon: ArrowDown, onPress: moveTo(index + 1) },
        {
          label: common('delete'),
          icon: Trash,
          danger: true,
          onPress: async () => (await confirm(question)) && remove.mutate({ params: { id } }),
        },
      ],
      name,
    );
  }

  return (
    <Screen title={t('categories')} scroll={false} actions={<IconButton icon={Plus} {...add} />}>
      <PagedList
        query={categories}
        empty={{ text: t('noCategories'), action: add }}
        renderItem={(category, index) => (
          <Row title={category.nameDe} subtitle={category.nameEn} onPress={() => manage(category, index)} />
        )}
      />
      {editing && <CategorySheet category={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
