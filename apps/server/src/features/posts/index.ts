export { selectPosts, toPost } from './read.ts';
