/** The one conversation that has no members: it is open to all in the lounge's hours. */
export const LOUNGE_ID = '00000000-0000-4000-8000-000000000001';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_GROUP_MEMBERS = 250;
export const TYPING_SIGNAL_SECONDS = 4;
