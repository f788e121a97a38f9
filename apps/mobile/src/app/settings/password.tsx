export { PasswordScreen as default } from '@/features/account/credentials-screen';
