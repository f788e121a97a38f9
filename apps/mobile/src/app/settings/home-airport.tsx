export { HomeAirportScreen as default } from '@/features/settings/home-airport-screen';
