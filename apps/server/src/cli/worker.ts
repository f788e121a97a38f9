import type { Command } from 'commander';
import { environmentOf } from './community.ts';
import { runServer } from './run-server.ts';

export default (command: Command) =>
  command.action(() => runServer('community', environmentOf('community'), { worker: true }));
