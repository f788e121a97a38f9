export { WeekScreen as default } from '@/features/spots/forecast/week-screen';
