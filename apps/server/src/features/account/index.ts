export { memberSummaries, ownName, summaryColumns, toMemberSummary, withAuthors } from './member-summary.ts';
