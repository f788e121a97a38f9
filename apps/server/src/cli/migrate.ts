import type { Command } from 'commander';
import { openCommunity } from '../embedded/community.ts';
import { environmentOf } from './community.ts';

export default (command: Command) =>
  command.action(async () => {
    const { migrated, close } = await openCommunity('community', environmentOf('community'));
    await close();
    console.log(migrated.length > 0 ? `Applied: ${migrated.join(', ')}.` : 'The database is up to date.');
  });
