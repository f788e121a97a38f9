export { ApprovalScreen as default } from '@/features/receivers/approval-screen';
