export { NewRuleScreen as default } from '@/features/alerts/rule-screens';
