import { ApiError } from '@spotter/domain/api/errors';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { toast } from '@/platform/device/toast';
import { errorText } from '@/platform/language/error-text';
import { sessionSettled } from '@/platform/session/session';
import { Screen } from '@/ui/layout/screen';
import { SkeletonRows } from '@/ui/status/skeleton';
import { EmptyState } from '@/ui/status/state-view';
import { NEW_PASSWORD_PATH, withAuth } from './auth';
import { safePath } from './next-path';
import { Onward } from './onward';
import { useTexts } from './texts';

async function signInFrom(fragment: string) {
  const link = new URLSearchParams(fragment);
  const [access_token, refresh_token] = [link.get('access_token'), link.get('refresh_token')];
  if (access_token && refresh_token) {
    await withAuth((auth) => auth.setSession({ access_token, refresh_token }));
    await sessionSettled();
  } else if (link.has('message')) {
    // The first of the two links that change an email address brings no session.
    toast.info(useTexts.translate('emailPending'));
  } else {
    throw new ApiError('otp_expired', link.get('error_description') ?? 'The link holds no session.');
  }
  return link.get('type');
}

/** Where the links in sign-in, confirmation and reset mails arrive. */
export function MailLinkScreen() {
  const t = useTexts();
  const { '#': fragment = '', next } = useLocalSearchParams<{ '#'?: string; next?: string }>();
  const { mutate, data: type, error, isSuccess } = useMutation({ mutationFn: signInFrom });
  useEffect(() => mutate(fragment), [mutate, fragment]);

  if (isSuccess) return <Onward next={type === 'recovery' ? NEW_PASSWORD_PATH : safePath(next)} />;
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
