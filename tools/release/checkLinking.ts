import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { OUTPUT, type Platform, refuseAny, runReactNative } from './commands';

type Autolinked = Record<
  string,
  { platforms: Record<Platform, object | null> }
>;

const nativeLibraries = Object.keys(dependencies).filter(name =>
  existsSync(join('node_modules', name, 'android')),
);

export function checkAutolinking(platform: Platform) {
  const linked: Autolinked = JSON.parse(
    runReactNative('config', { platform }),
  ).dependencies;
  refuseAny(
    nativeLibraries.filter(name => !linked[name]?.platforms[platform]),
    `Not linked on ${platform}`,
  );
  return `${nativeLibraries.length} libraries`;
}

export function checkCodegen(platform: Platform) {
  const outputPath = join(OUTPUT, 'codegen', platform);
  runReactNative('codegen', { path: '.', platform, outputPath });
  const headers = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  }).filter(file => file.endsWith('.h'));
  if (headers.length === 0) {
    throw new Error(`Codegen made nothing for ${platform}.`);
  }
  return `${headers.length} headers`;
}
