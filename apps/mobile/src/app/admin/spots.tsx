export { ImportScreen as default } from '@/features/spots/admin/import-screen';
