import { QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { queryClient } from '@/platform/data/query-client';
import { MeContext } from '@/platform/session/me';
import { useSession } from '@/platform/session/session';
import { SAMPLE_ID } from './sample-answer';

export const settle = () => act(() => jest.advanceTimersByTimeAsync(600));

/** One screen for a signed-in member, once its first answers are in. */
export async function renderScreen(children: ReactNode, { query = '', role = 'user' } = {}) {
  queryClient.clear();
  useSession.setState({ status: 'signedIn', userId: SAMPLE_ID }, true);
  const index = () => (
    <QueryClientProvider client={queryClient}>
      <MeContext value={{ id: SAMPLE_ID, role } as never}>{children}</MeContext>
    </QueryClientProvider>
  );
  await renderRouter({ index }, { initialUrl: `/?${query}` });
  await settle();
  await settle();
}
