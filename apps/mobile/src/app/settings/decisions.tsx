export { DecisionsScreen as default } from '@/features/moderation/decisions-screen';
