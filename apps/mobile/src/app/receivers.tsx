export { ReceiversScreen as default } from '@/features/receivers/receivers-screen';
