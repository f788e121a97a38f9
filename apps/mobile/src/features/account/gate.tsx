import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { lazy, Suspense, use, useState, type ReactNode } from 'react';
import { isActive, MeContext } from '@/platform/session/me';
import { useSession } from '@/platform/session/session';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { StateView } from '@/ui/status/state-view';
import { useMeQuery } from './member-provider';
import { askAndSignOut } from './sign-out';
import { useTexts } from './texts';

const TermsScreen = lazy(() => import('./terms-screen'));
const PausedScreen = lazy(() => import('./paused-screen'));

const PUBLIC_ROUTES = ['sign-in', 'mail-link', 'legal/[page]', '+not-found'];
const ROUTES_WHILE_PAUSED = ['settings/data', 'settings/decisions'];

function ToSignIn() {
  const [next] = useState(useUnstableGlobalHref());
  const leftByChoice = useSession((session) => session.leftByChoice);
  return <Redirect href={{ pathname: '/sign-in', params: leftByChoice || next === '/' ? {} : { next } }} />;
}

function WaitingForMember() {
  const t = useTexts();
  const query = useMeQuery();
  const stuck = query.isPaused || query.isError;
  return (
    <Screen title="Spotter" back="none" width="form">
      <StateView query={query}>{() => null}</StateView>
      {stuck && <Button variant="text" label={t('signOut')} onPress={askAndSignOut} />}
    </Screen>
  );
}

/** Stands before every screen, so that a new route is private without anyone thinking of it. */
export function Gate({ route, children }: { route: string; children: ReactNode }) {
  const status = useSession((session) => session.status);
  const me = use(MeContext);
  if (PUBLIC_ROUTES.includes(route)) return children;
  if (status === 'loading') return null;
  if (status === 'signedOut') return <ToSignIn />;
  if (!me) return <WaitingForMember />;
  if (isActive(me) || ROUTES_WHILE_PAUSED.includes(route)) return children;
  return <Suspense>{me.termsAcceptedAt ? <PausedScreen /> : <TermsScreen />}</Suspense>;
}
