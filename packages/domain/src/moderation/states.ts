/** What other members see: never hidden, or cleared by a moderator. */
export const SHOWN_STATES = ['visible', 'cleared'] as const;
