export { ChannelScreen as default } from '@/features/tips/channel-screen';
