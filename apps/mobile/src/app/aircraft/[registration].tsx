export { AircraftScreen as default } from '@/features/archive/collection/aircraft-screen';
