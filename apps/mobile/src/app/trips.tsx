export { TripsScreen as default } from '@/features/trips/trips-screen';
