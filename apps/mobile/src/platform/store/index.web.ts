import type { Store } from './types';

export const store: Store | undefined = undefined;
