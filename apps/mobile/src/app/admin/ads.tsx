export { HouseAdsScreen as default } from '@/features/billing/house-ads-screen';
