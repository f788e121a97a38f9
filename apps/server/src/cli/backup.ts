import { resolve } from 'node:path';
import type { Command } from 'commander';
import { backUp } from '../backup/back-up.ts';
import { withCommunity } from './community.ts';

export default (command: Command) =>
  command.argument('<folder>', 'a new or empty folder').action(async (folder: string) => {
    const { files, copied } = await withCommunity((context) => backUp(context, resolve(folder)), {
      mayCreate: false,
    });
    console.log(
      `${folder} holds the database, the secrets and ${Object.keys(files).length} media files, of which ${copied} had to be copied.`,
    );
  });
