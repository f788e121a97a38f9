import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const toolsFolder = join(root, '.tools');

/** A checkout runs its sources. An installed package has only built code. */
export const isCheckout = existsSync(join(root, 'apps/server/src'));
