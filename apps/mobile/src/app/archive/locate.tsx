export { LocateScreen as default } from '@/features/archive/locate-screen';
