export { NewSpotScreen as default } from '@/features/spots/spot-form';
