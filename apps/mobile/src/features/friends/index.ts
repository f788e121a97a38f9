export { blockItem } from './block';
export { FriendButton } from './friend-button';
export { useFriends } from './use-friends';
export { useMemberSearch } from './use-member-search';
