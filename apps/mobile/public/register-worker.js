// After the first screen has loaded, so that filling the offline cache does not compete with it.
addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/sw.js'), 1500));
