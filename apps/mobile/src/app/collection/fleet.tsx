export { FleetScreen as default } from '@/features/archive/collection/fleet-screen';
