export { createDraft } from './composer/drafts';
export { usePendingPostCount } from './composer/publish';
export { EndlessPhotoGrid, PhotoGrid, PhotoTiles } from './photo-grid';
export { PostCard, PostSkeleton } from './post-card';
export { searchLink } from './search-link';
