export { TripScreen as default } from '@/features/trips/trip-screen';
