import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { askAndSignOut } from './sign-out';
import { useTexts } from './texts';

/** All that a suspended or leaving member can still do. */
export default function PausedScreen() {
  const t = useTexts();
  const { suspendedAt } = useMe();
  return (
    <Screen title={t('pausedTitle')} back="none" width="form">
      <Notice tone="danger" text={t(suspendedAt ? 'pausedSuspended' : 'pausedLeaving')} />
      {!!suspendedAt && <Button label={t('pausedDecisions')} href="/settings/decisions" />}
      <Button
        variant={suspendedAt ? 'secondary' : 'primary'}
        label={t(suspendedAt ? 'pausedData' : 'pausedWithdraw')}
        href="/settings/data"
      />
      <Button variant="text" label={t('signOut')} onPress={askAndSignOut} />
    </Screen>
  );
}
