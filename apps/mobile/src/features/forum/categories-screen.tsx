import { categoryInput, type ForumCategory } from '@spotter/domain/forum/endpoints';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiMutation, useApiQuery } from '@/platform/data/queries';
import { useLanguage } from '@/platform/language/texts';
import { IconButton } from '@/ui/controls/icon-button';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem } from '@/ui/overlays/menu-items';
import { Icon } from '@/ui/pictures/icon';
import { useTexts } from './texts';

function CategorySheet({
  category: { id, ...names },
  onClose,
}: {
  category: ForumCategory;
  onClose: () => void;
}) {
  const t = useTexts();
  const save = saveRecord('/admin/forum/categories/:id', id, names.nameDe !== '');
  const form = useForm(categoryInput, {
    defaultValues: names,
    onSubmit: (body, changed) => save(body, changed).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('category')} onClose={onClose}>
      <TextField control={form.control} name="nameDe" label={t('nameDe')} />
      <TextField control={form.control} name="nameEn" label={t('nameEn')} />
    </FormSheet>
  );
}

export function CategoriesScreen() {
  const t = useTexts();
  const german = useLanguage() === 'de';
  const categories = useApiQuery('GET /forum/categories');
  const reorder = useApiMutation('PUT /admin/forum/category-order');
  const remove = useApiMutation('DELETE /admin/forum/categories/:id');
  const [editing, setEditing] = useState<ForumCategory>();
  const add = { label: t('addCategory'), onPress: () => setEditing({ id: newId(), nameDe: '', nameEn: '' }) };

  /** The one in the reader's language comes first. */
  const namesOf = ({ nameDe, nameEn }: ForumCategory) => (german ? [nameDe, nameEn] : [nameEn, nameDe]);

  function manage(category: ForumCategory, index: number) {
    const { id } = category;
    const [name] = namesOf(category);
    const [above, below] = [categories.data?.[index - 1], categories.data?.[index + 1]];
    const order =
      (...ids: string[]) =>
      () =>
        reorder.mutate({ body: { ids } });
    showMenu(
      [
        editItem(() => setEditing(category)),
        above && { label: t('moveUp'), icon: ArrowUp, onPress: order(id, above.id) },
        below && { label: t('moveDown'), icon: ArrowDown, onPress: order(below.id, id) },
        deleteItem(() => remove.mutate({ params: { id } }), { title: t('deleteCategory', { name }) }),
      ],
      name,
    );
  }

  return (
    <Screen title={t('categories')} scroll={false} actions={<IconButton icon={Plus} {...add} />}>
      <PagedList
        query={categories}
        empty={{ text: t('noCategories'), action: add }}
        renderItem={(category, index) => {
          const [title, subtitle] = namesOf(category);
          const more = <Icon icon={Ellipsis} color="muted" />;
          return (
            <Row title={title} subtitle={subtitle} trailing={more} onPress={() => manage(category, index)} />
          );
        }}
      />
      {editing && <CategorySheet category={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
