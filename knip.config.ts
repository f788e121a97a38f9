import type { KnipConfig } from 'knip';

export default {
  ignoreIssues: { '**/*.generated.ts': ['exports', 'types'] },
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: ['pg_config', 'pgbouncer', 'ffprobe'],
  workspaces: {
    '.': {
      entry: [
        'scripts/*.{js,ts}',
        'scripts/reference-data/generate.ts',
        'bench/*.ts',
        'bench/feed/lite-server.ts',
      ],
      // Programs that tests and scripts/test.ts start by name, and what the bundled server loads.
      ignoreDependencies: [
        'bcrypt',
        'exiftool-vendored.pl',
        'deno',
        'dependency-cruiser',
        'supabase',
        'geojson',
      ],
    },
    'apps/server': {
      entry: ['src/cli/main.ts', 'src/**/*-{thread,child}.ts', 'src/testing/deno-api.ts', 'src/**/*.test.ts'],
    },
    'apps/mobile': {
      entry: [
        'index.{,web.}ts',
        'src/app/**/*.tsx',
        'src/**/*.{web,ios,android,native}.{ts,tsx}',
        'public/*.js',
        'native/with-*.js',
      ],
      // Expo, Jest and Skia bring or load these, and must decide their versions.
      ignoreDependencies: [
        'babel-plugin-react-compiler',
        'babel-preset-expo',
        'babel-jest',
        'canvaskit-wasm',
      ],
    },
  },
} satisfies KnipConfig;
