export { ForumScreen as default } from '@/features/forum/forum-screen';
