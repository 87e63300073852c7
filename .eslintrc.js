// From the top down. A layer imports only the layers after it.
const layers = [
  'App',
  'screens/',
  'controls/',
  'theme/',
  'state/',
  'engines/',
  'storage/',
  'device/',
  'ports',
  'wording/',
  'practice/',
  'pitch/',
  'music/',
];
const tooling = ['dev/', 'test/', 'tools/', 'bench/'];
const withoutReact = layers
  .slice(layers.indexOf('engines/'))
  .filter(layer => layer !== 'device/');
const tests = ['*.test.*', 'test/**'];

const isFolder = layer => layer.endsWith('/');
const importsOf = layer => (isFolder(layer) ? `**/${layer}**` : `**/${layer}`);

function layerRule(layer, depth) {
  const patterns = [
    {
      group: [...tooling, ...layers.slice(0, depth)].map(importsOf),
      message: 'Imports run only downward: see docs/architecture.md.',
    },
  ];
  if (layer !== 'device/') {
    patterns.push({
      group: [importsOf('device/')],
      message: 'Adapters are handed in by an entry point: use the port.',
    });
  }
  if (layer === 'controls/') {
    patterns.push({
      group: [importsOf('state/')],
      message: 'Controls take props only.',
    });
  }
  if (withoutReact.includes(layer)) {
    patterns.push({
      group: ['react', 'react-*', '@react-*'],
      message: 'This layer has no React in it.',
    });
  }
  return {
    files: [isFolder(layer) ? `${layer}**` : `./${layer}.*`],
    excludedFiles: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns }],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['out/', 'android/', 'ios/'],
  overrides: [
    ...layers.map(layerRule),
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: tests, env: { jest: true, node: true, es2021: true } },
  ],
};
