export { memberSummaries, summaryColumns, toMemberSummary, withAuthors } from './member-summary.ts';
