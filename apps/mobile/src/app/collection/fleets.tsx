export { FleetsScreen as default } from '@/features/archive/collection/fleets-screen';
