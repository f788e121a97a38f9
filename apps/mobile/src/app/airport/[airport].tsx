export { AirportScreen as default } from '@/features/airport/airport-screen';
