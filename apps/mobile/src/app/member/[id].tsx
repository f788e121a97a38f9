import { MessageButton } from '@/features/chat/message-button';
import { MemberScreen } from '@/features/feed/member-screen';

export default function MemberRoute() {
  return <MemberScreen contact={MessageButton} />;
}
