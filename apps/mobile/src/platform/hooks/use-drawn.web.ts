import { useEffect, useState } from 'react';

/**
 * False until a component's first frame is painted, so that what can wait does not hold that frame up.
 * Not `useDeferredValue`: React may drop such a render, and FlashList would keep the rows that it saw in it.
 */
export function useDrawn() {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setDrawn(true))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isDrawn;
}
