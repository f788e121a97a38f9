export { PollFormScreen as default } from '@/features/polls/poll-form-screen';
