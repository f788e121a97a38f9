export { EmailScreen as default } from '@/features/account/credentials-screen';
