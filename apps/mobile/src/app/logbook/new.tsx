export { QuickEntryScreen as default } from '@/features/logbook/quick-entry-screen';
