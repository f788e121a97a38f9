import type { Me } from '@spotter/domain/account/endpoints';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | undefined>(undefined);

/** The signed-in member. Every screen behind the sign-in has one, also offline. */
export function useMe() {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in member.');
  return me;
}
