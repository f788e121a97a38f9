export { FollowButton, useFollowerCount } from './follow-button';
