export { StreamsScreen as default } from '@/features/live/streams-screen';
