export { DataScreen as default } from '@/features/data-rights/data-screen';
