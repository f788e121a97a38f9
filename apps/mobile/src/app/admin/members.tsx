export { MembersScreen as default } from '@/features/moderation/members-screen';
