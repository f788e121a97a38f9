export { QuotasScreen as default } from '@/features/quota/quotas-screen';
