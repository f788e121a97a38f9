export { LiveriesScreen as default } from '@/features/aircraft/liveries/liveries-screen';
