import { ProfileScreen } from '@/features/account/profile-screen';
import { ArchiveFigures, ProfileArchive } from '@/features/archive/profile-archive';

export default function ProfileRoute() {
  return (
    <ProfileScreen figures={<ArchiveFigures />}>
      <ProfileArchive />
    </ProfileScreen>
  );
}
