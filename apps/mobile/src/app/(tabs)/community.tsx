import { UnreadBadge } from '@/features/chat/unread-badge';
import { CommunityScreen } from '@/features/navigation/community-screen';

export default function CommunityRoute() {
  return <CommunityScreen badges={{ '/chat': <UnreadBadge /> }} />;
}
