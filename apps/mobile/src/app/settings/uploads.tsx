export { UploadsScreen as default } from '@/features/attachments/uploads-screen';
