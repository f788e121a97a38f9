export { ChooseAlbumsScreen as default } from '@/features/albums/choose-albums-screen';
