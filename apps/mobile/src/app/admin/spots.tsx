export { SpotImportScreen as default } from '@/features/spots/admin/import-screen';
