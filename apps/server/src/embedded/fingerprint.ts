import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { projectRoot } from './project.ts';

const NOT_SOURCES = /\.test\.tsx?$|expo-env\.d\.ts$|public\/vendor\//;

/** Tells whether some of the project's files changed. By content, since a checkout changes files' times. */
export function fingerprintOf(patterns: string[]) {
  const files = globSync(patterns, { cwd: projectRoot, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(projectRoot, join(entry.parentPath, entry.name)))
    .filter((file) => !NOT_SOURCES.test(file));
  const hash = createHash('sha1');
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(projectRoot, file)));
  return hash.digest('hex');
}
