export function watchDeviceNetwork(onChange: (connected: boolean) => void) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
