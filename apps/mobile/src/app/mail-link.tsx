export { MailLinkScreen as default } from '@/features/account/mail-link-screen';
