export { AdminScreen as default } from '@/features/navigation/admin-screen';
