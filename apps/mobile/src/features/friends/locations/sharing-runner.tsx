import { lazy, Suspense } from 'react';
import { useSharing } from './sharing';

const PositionSender = lazy(() => import('./position-sender'));

/** Keeps a share going on every screen. What does the work loads only once there is one. */
export function SharingRunner() {
  const { until } = useSharing();
  return <Suspense>{until !== null && <PositionSender until={until} />}</Suspense>;
}
