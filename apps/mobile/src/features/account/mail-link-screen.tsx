import { ApiError } from '@spotter/domain/api/errors';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { toast } from '@/platform/device/toast';
import { errorText } from '@/platform/language/error-text';
import { renewPush } from '@/platform/push';
import { sessionSettled } from '@/platform/session/session';
import { Screen } from '@/ui/layout/screen';
import { SkeletonRows } from '@/ui/status/skeleton';
import { EmptyState } from '@/ui/status/state-view';
import { needsPassword, NEW_PASSWORD_PATH, withAuth } from './auth';
import { safePath } from './next-path';
import { Onward } from './onward';
import { useTexts } from './texts';

/** Gives whether the member is to choose a password next. */
async function signInFrom(fragment: string) {
  const link = new URLSearchParams(fragment);
  const [access_token, refresh_token] = [link.get('access_token'), link.get('refresh_token')];
  if (access_token && refresh_token) {
    const { user } = await withAuth((auth) => auth.setSession({ access_token, refresh_token }));
    await sessionSettled();
    // Pushes end with the session that this one may have replaced.
    renewPush().catch(() => {});
    if (needsPassword(user)) toast.info(useTexts.translate('choosePassword'));
    return needsPassword(user) || link.get('type') === 'recovery';
  }
  if (link.has('message')) {
    // The first of the two links that change an email address brings no session.
    toast.info(useTexts.translate('emailPending'));
    return false;
  }
  throw new ApiError('otp_expired', link.get('error_description') ?? 'The link holds no session.');
}

/** Where the links in sign-in, confirmation and reset mails arrive. */
export function MailLinkScreen() {
  const t = useTexts();
  const { '#': fragment = '', next } = useLocalSearchParams<{ '#'?: string; next?: string }>();
  const { mutate, data: toPassword, error, isSuccess } = useMutation({ mutationFn: signInFrom });
  useEffect(() => mutate(fragment), [mutate, fragment]);

  if (isSuccess) return <Onward next={toPassword ? NEW_PASSWORD_PATH : safePath(next)} />;
  return (
    <Screen title={t('signIn')} back="none" width="form">
      {error ? (
        <EmptyState
          icon={CircleAlert}
          text={errorText(error)}
          action={{ label: t('backToSignIn'), href: '/sign-in' }}
        />
      ) : (
        <SkeletonRows count={2} />
      )}
    </Screen>
  );
}
