import type { Me } from '@spotter/domain/account/endpoints';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in member. Every screen behind the sign-in has one, also offline. */
export function useMe() {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in member.');
  return me;
}

/** Until the terms are accepted, and while suspended or awaiting deletion, the app stays shut. */
export const isActive = (me: Me) => !!me.termsAcceptedAt && !me.suspendedAt && !me.deletionRequestedAt;
