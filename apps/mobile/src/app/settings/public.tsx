export { PublicScreen as default } from '@/features/public/public-screen';
