export { DayScreen as default } from '@/features/logbook/day/day-screen';
