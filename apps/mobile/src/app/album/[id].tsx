export { AlbumScreen as default } from '@/features/albums/album-screen';
