import type { ReactNode } from 'react';

/** A phone has the code of every screen on board. */
export const LoadingRoute = ({ children }: { children: ReactNode }) => children;

export function useLoadAhead(_load: () => Promise<unknown>) {}
