export { LiveryProgressScreen as default } from '@/features/archive/collection/liveries-screen';
