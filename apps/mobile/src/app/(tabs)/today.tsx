export { TodayScreen as default } from '@/features/sightings/today-screen';
