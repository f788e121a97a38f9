export { grantPremiumItem } from './grant-premium';
