export { ChartsScreen as default } from '@/features/archive/collection/charts-screen';
