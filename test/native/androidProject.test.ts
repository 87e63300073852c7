import { XMLParser } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';
import { filesUnder, projectPath, readText } from './projectFiles';

const SOURCES = 'android/app/src';
const INTERNET = 'android.permission.INTERNET';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});
const readXml = (path: string) => parser.parse(readText(path));
const manifestOf = (variant: string) =>
  readXml(`${SOURCES}/${variant}/AndroidManifest.xml`).manifest;

test('the microphone is the only permission', () => {
  expect(manifestOf('main')['uses-permission']).toEqual([
    { name: 'android.permission.RECORD_AUDIO' },
  ]);
});

test('only a debug build can reach the network', () => {
  expect(manifestOf('debug')['uses-permission']).toEqual([{ name: INTERNET }]);
  expect(manifestOf('release')['uses-permission']).toEqual([
    { name: INTERNET, node: 'remove' },
  ]);
});

test('no library brings a permission of its own', () => {
  const manifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src`)
    .filter(folder => existsSync(projectPath(folder)))
    .flatMap(folder => filesUnder(folder).map(file => `${folder}/${file}`))
    .filter(file => /AndroidManifest\w*\.xml$/.test(file));
  expect(manifests).not.toEqual([]);
  expect(
    manifests.filter(file => readText(file).includes('<uses-permission')),
  ).toEqual([]);
});

test('nothing goes into a cloud backup or to a new phone', () => {
  expect(manifestOf('main').application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const everything = {
    exclude: expect.arrayContaining(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    ),
  };
  const rules = readXml(`${SOURCES}/main/res/xml/data_extraction_rules.xml`);
  expect(rules['data-extraction-rules']).toEqual({
    'cloud-backup': everything,
    'device-transfer': everything,
  });
});

test('a release is signed from the environment, never with the debug key', () => {
  const gradle = readText('android/app/build.gradle');
  expect(gradle.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
  expect(gradle.match(/\w+Password [\w.'"]+/g)).toEqual([
    'storePassword System.getenv',
    'keyPassword System.getenv',
  ]);
});

test('every resource that is referred to exists', () => {
  const files = filesUnder(`${SOURCES}/main`);
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .map(file => readText(`${SOURCES}/main/${file}`))
    .join('\n');
  const namesIn = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, kind, name]) => `${kind}/${name}`);
  const defined = [
    ...namesIn(files.join('\n'), /^res.([a-z]+)[\w-]*.(\w+)\./gm),
    ...namesIn(xml, /<(string|color|style) name="(\w+)"/g),
  ];
  const used = namesIn(xml, /@(\w+)\/(\w+)/g);
  expect(used).toContain('mipmap/ic_launcher_mark');
  expect(defined).toEqual(expect.arrayContaining(used));
});

test('the activity starts the component that index.js registers', () => {
  expect(
    readText(`${SOURCES}/main/java/app/truebow/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});
