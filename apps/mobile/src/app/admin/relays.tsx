export { RelaysScreen as default } from '@/features/relays/relays-screen';
