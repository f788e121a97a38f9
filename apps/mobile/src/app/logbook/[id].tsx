export { EntryScreen as default } from '@/features/logbook/entry-screen';
