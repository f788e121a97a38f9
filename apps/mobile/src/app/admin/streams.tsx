export { StreamsScreen as default } from '@/features/streams/streams-screen';
