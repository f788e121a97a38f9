import type { Command } from 'commander';
import type { Context } from '../core/context.ts';
import { capabilities, type Provider } from '../doctor/capabilities.ts';
import { Warning } from '../doctor/warning.ts';
import { checkReadyToServe } from '../embedded/exposure.ts';
import { environmentOf, withCommunity } from './community.ts';

const COLUMNS = ['capability', 'provider', 'state', 'detail'] as const;

async function examine(capability: string, [provider, probe]: Provider) {
  try {
    return { capability, provider, state: probe ? 'ok' : '-', detail: (await probe?.()) ?? '' };
  } catch (error) {
    const { message, cause } = error as Error;
    const detail = cause instanceof Error ? `${message}: ${cause.message}` : message;
    return {
      capability,
      provider,
      state: error instanceof Warning ? 'WARNING' : 'FAILED',
      detail: detail.replaceAll(/\s+/g, ' '),
    };
  }
}

function examineAll(context: Context) {
  async function readyToServe() {
    if (!context.settings.DEMO) checkReadyToServe(context.settings, environmentOf('community'));
    return context.settings.PUBLIC_URL;
  }
  const findings = Object.entries(capabilities(context)).flatMap(([capability, entries]) => {
    const providers = entries.filter((entry): entry is Provider => Boolean(entry));
    return (providers.length > 0 ? providers : [['off'] as Provider]).map((each) =>
      examine(capability, each),
    );
  });
  return Promise.all([
    examine('Settings', [context.settings.DEMO ? 'demo' : 'community', readyToServe]),
    ...findings,
  ]);
}

export default (command: Command) =>
  command.option('--json', 'print JSON').action(async ({ json }: { json?: boolean }) => {
    const findings = await withCommunity(examineAll);
    const widthOf = (column: (typeof COLUMNS)[number]) =>
      Math.max(...findings.map((each) => each[column].length));
    const lines = findings.map((each) =>
      COLUMNS.map((column) => each[column].padEnd(widthOf(column)))
        .join('  ')
        .trimEnd(),
    );
    console.log(json ? JSON.stringify(findings) : lines.join('\n'));
    if (findings.some(({ state }) => state === 'FAILED')) process.exitCode = 1;
  });
