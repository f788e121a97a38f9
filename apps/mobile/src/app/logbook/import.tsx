export { LogbookImportScreen as default } from '@/features/logbook/import/import-screen';
