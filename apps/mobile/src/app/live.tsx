export { LiveScreen as default } from '@/features/live/live-screen';
