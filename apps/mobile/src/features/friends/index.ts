export { blockItem } from './block';
export { FriendButton } from './friend-button';
export { useFriends } from './use-friends';
