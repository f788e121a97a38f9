export { FolderScreen as default } from '@/features/logbook/folder/folder-screen';
