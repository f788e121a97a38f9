export { FirstMessageScreen as default } from '@/features/chat/first-message-screen';
