export { ThreadFormScreen as default } from '@/features/forum/thread-form-screen';
