import type { Command } from 'commander';
import { readManifest } from '../backup/contents.ts';
import { restore } from '../backup/restore.ts';
import { environmentOf, withCommunity } from './community.ts';
import { lockDataFolder } from './run-server.ts';

export default (command: Command) =>
  command
    .argument('<folder>', 'what "backup" wrote')
    .option('--replace', 'overwrite a community that has members')
    .action(async (folder: string, { replace = false }: { replace?: boolean }) => {
      const manifest = await readManifest(folder);
      const { kind, madeAt } = manifest;
      const unlock = await lockDataFolder(kind, environmentOf(kind));
      await withCommunity((context) => restore(context, folder, manifest, replace), {
        kind,
        mayCreate: true,
      }).finally(unlock);
      console.log(`Restored the ${kind} as it was at ${madeAt}.`);
    });
