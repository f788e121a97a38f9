export { selectPosts, toPost, type PostRow } from './read.ts';
