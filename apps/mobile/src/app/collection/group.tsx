export { GroupScreen as default } from '@/features/archive/collection/group-screen';
