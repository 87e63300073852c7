import { spawnSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = 'out/release';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(program: string, args: string[]) {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    const output = error?.message ?? stdout + stderr;
    throw new Error(`${[program, ...args].join(' ')} failed:\n${output}`);
  }
  return stdout;
}

export function runReactNative(
  command: string,
  options: Record<string, string> = {},
) {
  return run(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
  ]);
}

export function compileToBytecode(source: string, bytecode: string) {
  const compiler = HERMES_COMPILERS[process.platform];
  run(`node_modules/hermes-compiler/hermesc/${compiler}`, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecode}`,
    source,
  ]);
}

export function refuseAny(offenders: string[], problem: string) {
  if (offenders.length > 0) {
    throw new Error([`${problem}:`, ...offenders].join('\n  '));
  }
}
