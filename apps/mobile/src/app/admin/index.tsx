import { OpenItemsBadge } from '@/features/launch/launch-screen';
import { OpenCasesBadge } from '@/features/moderation/open-cases-badge';
import { AdminScreen } from '@/features/navigation/admin-screen';

export default function AdminRoute() {
  return (
    <AdminScreen badges={{ '/admin/launch': <OpenItemsBadge />, '/admin/reports': <OpenCasesBadge /> }} />
  );
}
