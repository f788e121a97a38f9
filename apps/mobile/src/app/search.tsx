export { SearchScreen as default } from '@/features/feed/search-screen';
