export { PremiumScreen as default } from '@/features/billing/premium-screen';
