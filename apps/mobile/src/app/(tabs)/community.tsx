export { CommunityScreen as default } from '@/features/navigation/community-screen';
