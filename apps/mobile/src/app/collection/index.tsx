export { CommunityCollectionScreen as default } from '@/features/archive/collection/community-screen';
