import { MemberScreen } from '@/features/feed/member-screen';

export default function MemberRoute() {
  return <MemberScreen />;
}
