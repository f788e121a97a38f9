export { SourcesScreen as default } from '@/features/sightings/sources-screen';
