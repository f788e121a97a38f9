import type { Command } from 'commander';
import { environmentOf } from './community.ts';
import { runServer } from './run-server.ts';

export default (command: Command) =>
  command
    .option('--no-build', 'leave the web app as it is')
    .action(({ build }: { build: boolean }) =>
      runServer('community', environmentOf('community'), { http: true, worker: true, build }),
    );
