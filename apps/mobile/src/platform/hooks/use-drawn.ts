import { useDeferredValue } from 'react';

/** False in a component's first frame, so that what can wait does not hold that frame up. */
export const useDrawn = () => useDeferredValue(true, false);
