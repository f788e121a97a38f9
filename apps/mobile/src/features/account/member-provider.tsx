import { sessionEnded, standingChanged } from '@spotter/domain/account/broadcasts';
import { getCalendars } from 'expo-localization';
import { SplashScreen } from 'expo-router';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { invalidate, useApiQuery, write } from '@/platform/data/queries';
import { useLanguage } from '@/platform/language/texts';
import { useBroadcast } from '@/platform/server/broadcasts';
import { isActive, MeContext } from '@/platform/session/me';
import { useSession } from '@/platform/session/session';

export function useMeQuery() {
  const signedIn = useSession((session) => session.status === 'signedIn');
  return useApiQuery('GET /me', {}, { enabled: signedIn });
}

function FollowStanding() {
  useBroadcast(standingChanged, () => invalidate('GET /me'));
  // If it is this device's session, the refusal signs it out.
  useBroadcast(sessionEnded, () => invalidate('GET /me', 'GET /me/sessions'));
  return null;
}

/** Notices are written in the member's language and held by their night, so the server follows the device. */
function FollowDevice() {
  const { data: me, isFetchedAfterMount } = useMeQuery();
  const language = useLanguage();
  const timeZone = getCalendars()[0].timeZone ?? me?.timeZone;
  const differs = !!me && (me.language !== language || me.timeZone !== timeZone);
  useEffect(() => {
    if (!differs) return;
    write('PATCH /me', { body: { language, timeZone } }).catch(() => {});
  }, [differs, language, timeZone, isFetchedAfterMount]);
  return null;
}

interface MemberProviderProps {
  /** Work without a screen of its own that runs while a member is signed in. */
  background: ReactNode;
  children: ReactNode;
}

export function MemberProvider({ background, children }: MemberProviderProps) {
  const { status, userId } = useSession();
  const { data } = useMeQuery();
  const me = data?.id === userId ? data : undefined;
  // The first screen is drawn before the work behind it starts.
  const isDrawn = useDeferredValue(!!me, false);

  useEffect(() => {
    if (status !== 'loading') void SplashScreen.hideAsync();
  }, [status]);

  return (
    <MeContext value={me}>
      {children}
      {me && isDrawn && <FollowStanding />}
      {me && isDrawn && isActive(me) && (
        <>
          <FollowDevice />
          {background}
        </>
      )}
    </MeContext>
  );
}
