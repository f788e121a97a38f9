export { AdSettingsScreen as default } from '@/features/billing/ad-settings-screen';
