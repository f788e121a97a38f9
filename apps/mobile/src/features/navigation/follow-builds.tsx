/** A phone fetches an update at its start, and runs it from the next. */
export const FollowBuilds = () => null;
