import { useApiQuery } from '@/platform/data/queries';
import { useLanguage } from '@/platform/language/texts';

/** Named in the member's language. */
export function useCategories() {
  const language = useLanguage();
  const { data = [] } = useApiQuery('GET /forum/categories');
  return data.map(({ id, nameDe, nameEn }) => ({ value: id, label: language === 'de' ? nameDe : nameEn }));
}
