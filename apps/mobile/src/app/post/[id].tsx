export { PostScreen as default } from '@/features/posts/post-screen';
