export { memberSummaries, summaryColumns, toMemberSummary } from './member-summary.ts';
