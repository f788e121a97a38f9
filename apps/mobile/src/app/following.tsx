export { FollowingScreen as default } from '@/features/following/following-screen';
