export { BlockedScreen as default } from '@/features/friends/blocked-screen';
