export { HabitsScreen as default } from '@/features/spots/admin/habits-screen';
