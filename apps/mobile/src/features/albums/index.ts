export { AlbumStrip } from './album-strip';
