const layer = name => `^src/${name}/`;
const ROUTE_TYPES = '^src/navigation/params/';
const PROMPTS = '^src/ui/overlays/(toast|confirm)';

/** What each layer may import, and what it may take only types from. */
const layers = {
  [layer('models')]: {},
  [layer('config')]: { types: [layer('services')] },
  [layer('i18n')]: { types: [layer('models')] },
  [layer('services')]: { all: ['models', 'config'].map(layer) },
  [layer('store')]: { all: [layer('models')] },
  [layer('sync')]: {
    all: ['store', 'services', 'models'].map(layer),
    types: [layer('config')],
  },
  [layer('viewmodels')]: {
    all: [
      ...['sync', 'store', 'services', 'models', 'i18n'].map(layer),
      PROMPTS,
    ],
    types: [ROUTE_TYPES, layer('ui')],
  },
  [layer('ui')]: { all: [layer('i18n')] },
  [layer('components')]: { all: ['ui', 'models', 'i18n'].map(layer) },
  [layer('views')]: {
    all: ['viewmodels', 'components', 'ui', 'i18n'].map(layer),
    types: [layer('models'), ROUTE_TYPES],
  },
  [layer('navigation')]: {
    all: ['views', 'viewmodels', 'components', 'ui', 'i18n', 'config'].map(
      layer,
    ),
    types: [layer('models')],
  },
  '^functions/': { all: ['models', 'i18n'].map(layer) },
  '^(App\\.tsx|index\\.js|web/)': { all: ['^src/'], types: ['^scripts/'] },
};

const OURS = '^(src|functions|web|scripts|dev|test)/';

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-utils',
      severity: 'error',
      from: {},
      to: { path: `${OURS}.*utils?[/.]` },
    },
    {
      name: 'pure-models',
      severity: 'error',
      from: { path: layer('models') },
      to: { path: 'node_modules/(@?react|@?firebase|@reduxjs|nanoid)' },
    },
    ...Object.entries(layers).flatMap(([path, { all = [], types = [] }]) => [
      {
        name: 'layers',
        severity: 'error',
        from: { path },
        to: { path: OURS, pathNot: [path, ...all, ...types] },
      },
      ...types.map(typed => ({
        name: 'types-only',
        severity: 'error',
        from: { path },
        to: {
          path: typed,
          pathNot: [path, ...all],
          dependencyTypesNot: ['type-only'],
        },
      })),
    ]),
  ],
  options: {
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.' },
  },
};
