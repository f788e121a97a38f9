import { networkInterfaces } from 'node:os';
import { Option, type Command } from 'commander';
import { UserError } from '../core/user-error.ts';
import { previewSettings } from '../embedded/community.ts';
import { environmentOf } from './community.ts';
import { runServer } from './run-server.ts';

function lanUrl(port: number) {
  const addresses = Object.values(networkInterfaces()).flatMap((each) => each ?? []);
  const lan = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lan) throw new UserError('This machine is in no network that a phone could reach.');
  return `http://${lan.address}:${port}`;
}

export default (command: Command) =>
  command
    .option('--lan', 'let everyone in the local network in, also as the demo admin')
    .addOption(new Option('--no-build', 'leave the web app as it is').hideHelp())
    .action(({ lan, build }: { lan?: boolean; build: boolean }) => {
      const environment = environmentOf('demo');
      const address = lan
        ? { HOST: '0.0.0.0', PUBLIC_URL: lanUrl(previewSettings(environment).PORT) }
        : { HOST: '127.0.0.1', PUBLIC_URL: undefined };
      return runServer('demo', { ...environment, ...address }, { http: true, worker: true, build });
    });
