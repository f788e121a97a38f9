export { PlanScreen as default } from '@/features/spots/forecast/plan-screen';
