export { ChannelsScreen as default } from '@/features/tips/channels-screen';
