export { LogScreen as default } from '@/features/moderation/log-screen';
