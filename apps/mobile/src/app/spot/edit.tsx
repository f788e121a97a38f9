export { EditSpotScreen as default } from '@/features/spots/spot-form';
