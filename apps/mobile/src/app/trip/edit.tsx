export { TripFormScreen as default } from '@/features/trips/trip-form-screen';
