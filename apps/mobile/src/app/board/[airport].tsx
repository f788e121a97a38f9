export { BoardScreen as default } from '@/features/sightings/board-screen';
