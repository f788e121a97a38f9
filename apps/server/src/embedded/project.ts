import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** A checkout runs this file from its place in the sources; the package has it bundled in `dist/server`. */
export const isCheckout = existsSync(join(import.meta.dirname, 'project.ts'));
export const projectRoot = join(import.meta.dirname, isCheckout ? '../../../..' : '../..');
