export { CategoriesScreen as default } from '@/features/forum/categories-screen';
