export { LoungeScreen as default } from '@/features/lounge/lounge-screen';
