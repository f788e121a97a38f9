export { CreditsScreen as default } from '@/features/settings/credits-screen';
