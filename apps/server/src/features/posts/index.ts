export { bestOfWeek } from './best.ts';
export { selectPosts, toPost, type PostRow } from './read.ts';
