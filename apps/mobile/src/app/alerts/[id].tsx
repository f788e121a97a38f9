export { EditRuleScreen as default } from '@/features/alerts/rule-screens';
