import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { projectRoot } from '../embedded/project.ts';

const FETCHING_MICROMAMBA = `#!/bin/sh
echo "fetching $7"
/bin/mkdir -p "$4/bin"
`;

/** The launcher as a package has it, on a machine whose only programs are the given scripts. */
function machineWith(programs, settings = { DATABASE_URL: 'postgres://unused' }) {
  const root = mkdtempSync(join(tmpdir(), 'spotter-launcher-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  cpSync(join(projectRoot, 'scripts'), join(root, 'scripts'), { recursive: true });
  const files = {
    'package.json': '{ "type": "module" }',
    'dist/server/main.js': 'console.log(process.argv.slice(2).join(), process.env.PATH)',
    ...Object.fromEntries(Object.entries(programs).map(([name, script]) => [`bin/${name}`, script])),
  };
  for (const [file, content] of Object.entries(files)) {
    mkdirSync(dirname(join(root, file)), { recursive: true });
    writeFileSync(join(root, file), content, { mode: 0o755 });
  }
  const env = { PATH: join(root, 'bin'), ...settings };
  return (...args) =>
    spawnSync(process.execPath, ['scripts/spotter.js', ...args], { cwd: root, env, encoding: 'utf8' });
}

test('a missing program is fetched once, and standard output stays with the command', () => {
  const spotter = machineWith({ micromamba: FETCHING_MICROMAMBA });
  const first = spotter('worker');
  expect(first.stderr).toMatch(/^ffmpeg is missing.*\nfetching ffmpeg/);
  expect(first.stdout).toMatch(/^worker .*\.tools\/ffmpeg\/bin\n$/);
  expect(spotter('worker')).toMatchObject({ status: 0, stderr: '', stdout: first.stdout });
});

test('where fetching fails, it gives the line that installs the program, and tries again next time', () => {
  const spotter = machineWith({ micromamba: `${FETCHING_MICROMAMBA}exit 1` });
  for (const result of [spotter('worker'), spotter('worker')]) {
    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/(apt-get|brew) install ffmpeg\n$/),
    });
  }
});

test('where it cannot write beside the package, it gives that line too', () => {
  const spotter = machineWith({ micromamba: '#!/bin/sh\n: > "${4%/*}"\n' });
  expect(spotter('worker')).toMatchObject({ status: 1, stderr: expect.stringMatching(/install ffmpeg\n$/) });
});

test.each(['serve --help', '--version', 'logbook preview log.csv'])('%s needs no program', (line) => {
  expect(machineWith({}, {})(...line.split(' '))).toMatchObject({ status: 0, stderr: '' });
});
