export { PollsScreen as default } from '@/features/polls/polls-screen';
