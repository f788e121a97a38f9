import { UnreadBadge } from '@/features/chat/unread-badge';
import { RequestsBadge } from '@/features/friends/requests-badge';
import { CommunityScreen } from '@/features/navigation/community-screen';
import { HomeChannel } from '@/features/tips/home-channel';

export default function CommunityRoute() {
  return (
    <CommunityScreen
      channels={<HomeChannel />}
      badges={{ '/chat': <UnreadBadge />, '/friends': <RequestsBadge /> }}
    />
  );
}
