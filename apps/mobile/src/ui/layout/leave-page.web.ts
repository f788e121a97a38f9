import { useEffect } from 'react';

// The browser's Back closes what lies on top, as Android's does, where it would change the screen beneath.
window.navigation?.addEventListener('navigate', (event) => {
  if (event.navigationType !== 'traverse' || !event.userInitiated || !document.querySelector('[aria-modal]'))
    return;
  event.preventDefault();
  document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
});

/** Has the browser ask before a reload or a closed tab takes a sheet's input with it. */
export function useAskBeforeUnload(dirty: boolean) {
  useEffect(() => {
    if (!dirty) return undefined;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [dirty]);
}
