export { WatchScreen as default } from '@/features/streams/watch-screen';
