import '@/platform/outbox';
import '@/platform/store';
import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { lazy, Suspense } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Gate } from '@/features/account/gate';
import { MemberProvider } from '@/features/account/member-provider';
import { FollowChat } from '@/features/chat/follow-chat';
import { SharingRunner } from '@/features/friends/locations/sharing-runner';
import { SharingSign } from '@/features/friends/locations/sharing-sign';
import { AppFrame } from '@/features/navigation/app-frame';
import { CrashBoundary } from '@/features/navigation/crash-boundary';
import { FollowBuilds } from '@/features/navigation/follow-builds';
import { FormDialog, presentationOf } from '@/features/navigation/form-dialog';
import { LoadingRoute } from '@/features/navigation/loading-route';
import { SingleParams } from '@/features/navigation/single-params';
import { FollowNotifications } from '@/features/notifications/follow-notifications';
import { FirstVisitTip } from '@/features/onboarding/first-visit-tip';
import { StreamBanner } from '@/features/streams/stream-banner';
import { NoteScreenForCrashes, startCrashReports } from '@/platform/crashes';
import { queryClient } from '@/platform/data/query-client';
import { KeepLibraries } from '@/platform/device/keep-libraries';
import { startSession } from '@/platform/session/session';
import { Appearance } from '@/ui/theme/appearance';
import { useLayout } from '@/ui/theme/theme';

const StaffGate = lazy(() => import('@/features/navigation/admin-screen'));
const TodayAside = lazy(() => import('@/features/sightings/today-aside'));

void SplashScreen.preventAutoHideAsync();
startCrashReports();
startSession();

/** Runs while a member is signed in. All that is imported here is part of the first load. */
// prettier-ignore
const background = (
  <>
    <SharingRunner />
    <FollowNotifications />
    <FollowChat />
    <KeepLibraries />
  </>
);

/** Stands beside the column on a desktop. */
// prettier-ignore
const aside = (
  <>
    <StreamBanner />
    <Suspense><TodayAside /></Suspense>
  </>
);

/** Stands below each screen's header. */
const banner = (
  <>
    <SharingSign />
    <FirstVisitTip />
  </>
);

function App() {
  const { wide } = useLayout();
  return (
    <QueryClientProvider client={queryClient}>
      <Appearance>
        <MemberProvider background={background}>
          <AppFrame aside={aside} banner={banner}>
            <Stack
              screenOptions={({ route }) => ({
                headerShown: false,
                presentation: presentationOf(route.name, wide),
              })}
              screenLayout={({ route, children }) => (
                <FormDialog route={route.name}>
                  <CrashBoundary>
                    <LoadingRoute>
                      <Gate route={route.name}>
                        <SingleParams>
                          {route.name.startsWith('admin/') ? (
                            <Suspense>
                              <StaffGate route={route.name}>{children}</StaffGate>
                            </Suspense>
                          ) : (
                            children
                          )}
                        </SingleParams>
                      </Gate>
                    </LoadingRoute>
                  </CrashBoundary>
                </FormDialog>
              )}
            />
          </AppFrame>
        </MemberProvider>
      </Appearance>
      <FollowBuilds />
      <NoteScreenForCrashes />
    </QueryClientProvider>
  );
}

/** In a browser the router's own provider measures nothing, though the page reaches under the notch and the home bar. */
export default function RootLayout() {
  return (
    <SafeAreaProvider>
      <App />
    </SafeAreaProvider>
  );
}
