import type { watchMobileData as phoneWatch } from './metered';

/** Only Chromium on Android tells; elsewhere every network counts as Wi-Fi. */
export const watchMobileData: typeof phoneWatch = (onChange) => {
  const { connection } = navigator as { connection?: EventTarget & { type?: string } };
  const report = () => onChange(connection?.type === 'cellular');
  report();
  connection?.addEventListener('change', report);
  return () => connection?.removeEventListener('change', report);
};
