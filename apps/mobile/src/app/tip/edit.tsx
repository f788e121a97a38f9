export { TipFormScreen as default } from '@/features/tips/tip-form-screen';
