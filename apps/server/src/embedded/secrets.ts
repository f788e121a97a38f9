import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withLock } from './lock.ts';

export const newSecrets = () => ({
  JWT_SECRET: randomBytes(32).toString('hex'),
  SIGNING_SECRET: randomBytes(32).toString('hex'),
});

/** Generated at the first start, and kept in the data folder. */
export const secretsOf = (folder: string) =>
  withLock(folder, 'secrets', async () => {
    const file = join(folder, 'secrets.json');
    if (!existsSync(file)) {
      await writeFile(`${file}.new`, JSON.stringify(newSecrets()), { mode: 0o600, flush: true });
      await rename(`${file}.new`, file);
    }
    return JSON.parse(await readFile(file, 'utf8')) as ReturnType<typeof newSecrets>;
  });
