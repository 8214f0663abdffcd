const UNIT_TESTS = '\\.test\\.tsx?$';
const LOGIC = 'sync|destination|library|entitlement';
const INTERFACE = 'screens|navigation|ui|queries|App\\.tsx';
/** Modules of the lower layers that screens can import for their constants and pure functions. */
const SHARED_WITH_SCREENS = '/(types|allPhotos|deriveEntitlement)\\.ts$';

function forbid(name, from, to) {
  return { name, severity: 'error', from: { pathNot: UNIT_TESTS, ...from }, to };
}

// Imports run one way:
// screens -> queries -> application -> sync, destination, library, entitlement -> database -> ports
module.exports = {
  forbidden: [
    forbid('no-circular', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('no-unresolvable', {}, { couldNotResolve: true }),
    forbid('no-web-variants', {}, { path: '^src/.*\\.web\\.' }),
    forbid('no-dev-code-in-app', { path: '^(src/|modules/|index\\.js)' }, { path: '^(dev|test)/' }),
    forbid('no-node-builtins-in-app', { path: '^(src/|modules/|index\\.js)' }, { dependencyTypes: ['core'] }),
    forbid(
      'no-dev-dependencies-in-app',
      { path: '^(src/|index\\.js)' },
      { dependencyTypes: ['npm-dev'], pathNot: '/@types/' },
    ),
    forbid('no-tests-in-dev', { path: '^dev/' }, { path: '^test/' }),
    forbid(
      'platform-only-from-entry-point',
      { path: '^(src/(?!platform/)|dev/)' },
      { path: '^src/platform/' },
    ),
    forbid(
      'native-modules-only-from-platform',
      { path: '^(src/(?!platform/)|dev/)' },
      {
        path: '^modules/|node_modules/(@op-engineering|react-native-background-actions|photo-backup-native)/',
      },
    ),
    forbid('platform-imports-only-ports', { path: '^src/platform/' }, { path: '^src/(?!platform/|ports/)' }),
    forbid('ports-import-no-layer', { path: '^src/ports/' }, { path: '^src/(?!ports/)' }),
    forbid(
      'database-imports-only-ports-and-types',
      { path: '^src/database/' },
      { path: '^src/(?!database/|ports/)', pathNot: '/(types|allPhotos)\\.ts$' },
    ),
    forbid(
      'logic-imports-no-higher-layer',
      { path: `^src/(${LOGIC})/` },
      { path: `^src/(application|${INTERFACE})` },
    ),
    forbid(
      'application-imports-no-interface',
      { path: '^src/application/' },
      { path: `^src/(${INTERFACE})` },
    ),
    forbid(
      'no-react-below-queries',
      { path: `^src/(application|${LOGIC}|database|ports)/` },
      { path: 'node_modules/(@types/react|@tanstack/react|@react-|react)' },
    ),
    forbid('shared-code-imports-no-screen', { path: '^src/(queries|ui)/' }, { path: '^src/screens/' }),
    forbid(
      'interface-calls-only-the-application',
      { path: '^src/(screens|navigation|ui|queries)/' },
      { path: `^src/(${LOGIC}|database)/`, pathNot: SHARED_WITH_SCREENS, dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'screens-reach-the-application-through-queries',
      { path: '^src/(screens|navigation|ui)/' },
      { path: '^src/application/', dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
