export { FenceScreen as default } from '@/features/fence/fence-screen';
