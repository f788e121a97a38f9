const TESTS = '\\.test\\.tsx?$';
const SERVER = '^apps/server/src';
const APP = '^apps/mobile/src';

const forbid = (name, from, to) => ({ name, severity: 'error', from: { pathNot: TESTS, ...from }, to });

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('own-imports-resolve', {}, { path: '^(\\.|@/|@spotter/)', couldNotResolve: true }),
    forbid('domain-stands-alone', { path: '^packages/domain' }, { path: '^apps/' }),
    forbid('domain-runs-everywhere', { path: '^packages/domain' }, { dependencyTypes: ['core'] }),
    forbid('app-holds-no-server-code', { path: APP }, { path: '^apps/server' }),
    forbid('server-holds-no-app-code', { path: SERVER }, { path: '^apps/mobile' }),

    // It needs Intl polyfills there.
    forbid(
      'the-app-runs-in-hermes',
      { path: `${APP}/app/` },
      { path: 'node_modules/@date-fns/tz/', reachable: true },
    ),

    forbid('app-features-import-no-routes', { path: `${APP}/features/` }, { path: `${APP}/app/` }),
    forbid(
      'app-base-imports-no-features',
      { path: `${APP}/(ui|platform)/` },
      { path: `${APP}/(features|app)/` },
    ),
    forbid(
      'app-features-meet-at-their-index',
      { path: `${APP}/features/([^/]+)/` },
      { path: `${APP}/features/`, pathNot: [`${APP}/features/$1/`, `${APP}/features/.+/index\\.tsx?$`] },
    ),

    forbid(
      'server-base-imports-no-features',
      { path: `${SERVER}/(core|services)/` },
      { path: `${SERVER}/features/` },
    ),
    forbid(
      'only-commands-import-the-stand-ins',
      { path: `${SERVER}/(features|services|core)/` },
      { path: `${SERVER}/(embedded|cli|demo)/` },
    ),
    forbid(
      'server-features-meet-at-their-index',
      { path: `${SERVER}/features/([^/]+)/` },
      {
        path: `${SERVER}/features/`,
        pathNot: [`${SERVER}/features/$1/`, `${SERVER}/features/[^/]+/(index|jobs)\\.ts$`],
      },
    ),
    forbid(
      'the-api-loads-in-deno',
      { path: `${SERVER}/routes\\.ts$` },
      {
        path: ['node_modules/(sharp|pg-boss|libheif-js|onnxruntime-node)/', '^child_process$'],
        reachable: true,
      },
    ),
  ],
  options: {
    tsConfig: { fileName: `${import.meta.dirname}/apps/mobile/tsconfig.json` },
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
