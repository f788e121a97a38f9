import { UnreadBadge } from '@/features/chat/unread-badge';
import { RequestsBadge } from '@/features/friends/requests-badge';
import { CommunityScreen } from '@/features/navigation/community-screen';

export default function CommunityRoute() {
  return <CommunityScreen badges={{ '/chat': <UnreadBadge />, '/friends': <RequestsBadge /> }} />;
}
