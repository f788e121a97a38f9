import type { AdNetwork } from './types';

export const adNetwork: AdNetwork | undefined = undefined;
