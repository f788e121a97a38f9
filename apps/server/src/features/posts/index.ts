export { aircraftPictureOf } from './aircraft-picture.ts';
export { selectPosts, toPost } from './read.ts';
