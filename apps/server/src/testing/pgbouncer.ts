import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../embedded/database/postgres.ts';

/** A transaction pooler with fewer connections than its clients have, so that they really share them. */
export async function startPooler(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const folder = await mkdtemp(join(tmpdir(), 'spotter-pooler-'));
  const port = await freePort();
  await chmod(folder, 0o755);
  await writeFile(join(folder, 'users'), `"${url.username}" "${url.password}"\n`);
  const config = `[databases]
* = host=${url.hostname} port=${url.port}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = scram-sha-256
auth_file = ${join(folder, 'users')}
pool_mode = transaction
default_pool_size = 4
server_round_robin = 1
log_connections = 0
log_disconnections = 0
`;
  await writeFile(join(folder, 'pgbouncer.ini'), config);

  const child = spawn(
    'pgbouncer',
    [...(process.getuid?.() === 0 ? ['--user=nobody'] : []), join(folder, 'pgbouncer.ini')],
    {
      env: { PATH: `${process.env.PATH}:/usr/sbin` },
    },
  );
  await new Promise((resolve, reject) => {
    let log = '';
    child.stderr.on('data', (text) => (log += text).includes('process up') && resolve(undefined));
    child.on('error', reject).on('close', () => reject(new Error(`PgBouncer ended:\n${log}`)));
  });

  url.port = String(port);
  return {
    url: url.href,
    async stop() {
      child.kill('SIGKILL');
      await once(child, 'exit');
      await rm(folder, { recursive: true });
    },
  };
}
