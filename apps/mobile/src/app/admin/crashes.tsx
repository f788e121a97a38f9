export { CrashesScreen as default } from '@/features/crashes/crashes-screen';
