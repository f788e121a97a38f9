import type { ReactNode } from 'react';
import { Screen } from '@/ui/layout/screen';
import { ProfileHeader } from './profile-header';
import { useTexts } from './texts';

/** The frame of the Profile tab. What it holds scrolls by itself. */
export function ProfileScreen({ figures, children }: { figures?: ReactNode; children?: ReactNode }) {
  const t = useTexts();
  return (
    <Screen tab title={t('profile')} scroll={false} header={<ProfileHeader figures={figures} />}>
      {children}
    </Screen>
  );
}
