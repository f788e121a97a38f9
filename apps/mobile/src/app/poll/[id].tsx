export { PollScreen as default } from '@/features/polls/poll-screen';
