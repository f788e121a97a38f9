import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import { settingsSchema } from '../apps/server/src/core/settings/index.ts';
import { projectRoot } from '../apps/server/src/embedded/project.ts';

const settings = Object.entries<z.ZodType>(settingsSchema.shape).map(([name, schema]) => {
  const fallback = schema.safeParse(undefined).data;
  const inner = schema instanceof z.ZodDefault ? schema.unwrap() : schema;
  const choices =
    inner instanceof z.ZodEnum ? ` One of ${inner.options.map((each) => `\`${each}\``).join(', ')}.` : '';
  return {
    name,
    fallback: String(typeof fallback === 'boolean' ? Number(fallback) : (fallback ?? '')),
    meaning: `${schema.description}${choices}`,
  };
});

const example = `# Copy this to .env and set what you need. The demo ignores that file, apart from DATA_DIR.

${settings.map(({ name, fallback, meaning }) => `# ${meaning.replaceAll('`', '')}\n#${name}=${fallback}\n`).join('\n')}`;

const reference = `# Settings

The server reads them from the environment, then from \`.env\` in the folder where it is started. It checks them all
at start and names each one that is wrong. \`npm run docs:settings\` writes this page and \`.env.example\` from the
schema in \`apps/server/src/core/settings/\`.

| Variable | Default | Meaning |
|-|-|-|
${settings.map(({ name, fallback, meaning }) => `| \`${name}\` | ${fallback && `\`${fallback}\``} | ${meaning} |`).join('\n')}
`;

const page = join(projectRoot, 'docs/settings.md');
const files = {
  [join(projectRoot, '.env.example')]: example,
  [page]: await format(reference, { ...(await resolveConfig(page)), filepath: page }),
};

for (const [file, text] of Object.entries(files)) {
  if (!process.argv.includes('--verify')) await writeFile(file, text);
  else if ((await readFile(file, 'utf8')) !== text) {
    console.error(`${file} is out of date. Run: npm run docs:settings`);
    process.exitCode = 1;
  }
}
