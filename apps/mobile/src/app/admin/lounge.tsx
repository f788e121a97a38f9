export { ContentScreen as default } from '@/features/lounge/content-screen';
