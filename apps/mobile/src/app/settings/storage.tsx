export { StorageScreen as default } from '@/features/quota/storage-screen';
