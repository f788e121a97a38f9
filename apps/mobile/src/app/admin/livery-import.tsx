export { LiveryImportScreen as default } from '@/features/aircraft/liveries/livery-import-screen';
