export { FailedJobsScreen as default } from '@/features/moderation/failed-jobs-screen';
