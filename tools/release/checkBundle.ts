import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import {
  compileToBytecode,
  OUTPUT,
  type Platform,
  refuseAny,
  runReactNative,
} from './commands';

const NOT_FOR_PHONES = [
  /^(dev|test|tools|bench)\//,
  /\.test\.tsx?$/,
  /node_modules\/(react-native-web|react-dom|@sqlite\.org|comlink|pitchy)\//,
];

function soundsIn(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.wav'))
    .map(file => join(folder, file));
}

function sourcesOf(sourceMap: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return sources.map((file: string) =>
    relative('.', file).replaceAll(sep, '/'),
  );
}

/** Bundles and compiles the app as Gradle and Xcode do for a release. */
export function checkBundle(platform: Platform) {
  const folder = join(OUTPUT, platform);
  const [bundle, sourceMap, bytecode] = ['js', 'map', 'hbc'].map(extension =>
    join(folder, `index.${extension}`),
  );
  mkdirSync(folder, { recursive: true });
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': sourceMap,
    'assets-dest': folder,
  });

  const sources = sourcesOf(sourceMap);
  refuseAny(
    sources.filter(file => NOT_FOR_PHONES.some(rule => rule.test(file))),
    `The ${platform} bundle holds development or browser code`,
  );

  // By content, since Android renames them.
  const shipped = soundsIn(folder).map(file => readFileSync(file));
  refuseAny(
    soundsIn('assets').filter(file => {
      const sound = readFileSync(file);
      return !shipped.some(each => each.equals(sound));
    }),
    `The ${platform} bundle lacks samples`,
  );

  compileToBytecode(bundle, bytecode);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  return `${sources.length} modules, ${shipped.length} samples, ${megabytes} MB of bytecode`;
}
