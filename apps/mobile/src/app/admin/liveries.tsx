export { ProposalsScreen as default } from '@/features/aircraft/liveries/proposals-screen';
