export { ThreadScreen as default } from '@/features/forum/thread-screen';
